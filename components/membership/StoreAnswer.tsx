import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Answer } from '../../billing/billing';
import { useLocale } from '../../context/locale';
import Button from '../Button';
import Loaded from '../Loaded';
import Notice from '../Notice';

/** Shows what the store answered, or why it did not. */
export default function StoreAnswer<T>({
  query,
  children,
}: {
  query: UseQueryResult<Answer<T>>;
  children(value: T): ReactNode;
}) {
  const { t } = useLocale();
  return (
    <Loaded query={query}>
      {(answer) =>
        answer.status === 'ok' ? (
          children(answer.value)
        ) : (
          <Notice message={t(`membership.failures.${answer.reason}`)}>
            <Button kind="outline" label={t('common.retry')} onPress={() => query.refetch()} />
          </Notice>
        )
      }
    </Loaded>
  );
}
