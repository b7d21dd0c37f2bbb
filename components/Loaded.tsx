import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useLocale } from '../context/locale';
import { useTheme } from '../context/useTheme';
import Button from './Button';
import Notice from './Notice';

/** Shows a query's data once it is there. Null data means that the record has been deleted. */
export default function Loaded<T>({
  query,
  children,
}: {
  query: UseQueryResult<T>;
  children?(data: NonNullable<T>): ReactNode;
}) {
  const { t } = useLocale();
  const theme = useTheme();
  if (query.data === null) return <Notice message={t('common.gone')} />;
  if (query.data !== undefined) return children?.(query.data);
  if (!query.isError) return <ActivityIndicator aria-label={t('common.loading')} color={theme.ink} />;
  return (
    <Notice tone="danger" message={t('failure.load')}>
      <Button kind="outline" label={t('common.retry')} onPress={() => query.refetch()} />
    </Notice>
  );
}
