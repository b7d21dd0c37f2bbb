import { useLocale } from '../../context/locale';
import { useSyncActivity } from '../../context/sync';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';

/** A line that is always there, so that the page does not jump each time a round starts. */
export default function SyncProgress() {
  const { t } = useLocale();
  const progress = useSyncActivity((activity) => activity.progress);
  const { done = 0, total = null } = progress ?? {};
  const label = t(`sync.steps.${progress?.step ?? 'idle'}`, { done, total: total ?? 0 });
  if (total !== null && total > 1) return <ProgressBar label={label} fraction={done / total} />;
  return (
    <AppText kind="small" tone="muted" centred>
      {label}
    </AppText>
  );
}
