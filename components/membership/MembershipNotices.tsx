import { useEntitlement } from '../../context/entitlement';
import { useLocale } from '../../context/locale';
import { changeSubscription } from '../../context/storeActions';
import Button from '../Button';
import Notice from '../Notice';

/** Whatever about the membership needs the owner's attention. */
export default function MembershipNotices() {
  const { t, format } = useLocale();
  const { source, subscription, awaitingApproval } = useEntitlement();
  const state = source === 'lifetime' ? null : subscription?.state;
  return (
    <>
      {subscription &&
        (state === 'grace' || state === 'onHold' || state === 'unconfirmed') &&
        subscription.renewal && (
          <Notice
            tone={state === 'onHold' ? 'danger' : 'warning'}
            title={t(`membership.notices.${state}.title`)}
            message={t(`membership.notices.${state}.message`, { date: format.date(subscription.endsAt) })}
          />
        )}
      {source === 'lifetime' && subscription?.renewal && (
        <Notice
          tone="warning"
          title={t('membership.stillRenews.title')}
          message={t('membership.stillRenews.after')}
        >
          <Button
            label={t('membership.cancel.button')}
            onPress={() => changeSubscription({ kind: 'cancel' })}
          />
        </Notice>
      )}
      {awaitingApproval.map((id) => (
        <Notice
          key={id}
          title={t('membership.pending.title')}
          message={t('membership.pending.message', { product: t(`products.${id}`) })}
        />
      ))}
    </>
  );
}
