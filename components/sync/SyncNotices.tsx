import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/locale';
import { useSyncStatus } from '../../context/sync';
import Button from '../Button';
import Notice from '../Notice';
import LostEditsNotice from './LostEditsNotice';

/** What the owner must hear of without opening Settings. It draws nothing while all is well. */
export default function SyncNotices() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const status = useSyncStatus().data;
  if (!status) return null;
  const { state } = status;
  return (
    <>
      {(state === 'signInNeeded' || state === 'unconfirmed') && (
        <Notice tone="warning" message={t(`sync.explanations.${state}`)}>
          <Button kind="outline" label={t('sync.status')} onPress={() => navigation.navigate('SyncStatus')} />
        </Notice>
      )}
      <LostEditsNotice count={status.lostEdits} />
    </>
  );
}
