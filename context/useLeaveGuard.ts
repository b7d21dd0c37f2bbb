import { useRef } from 'react';
import { confirm } from './dialogs';
import { useLocale } from './locale';
import { useExitGuard } from './useExitGuard';

/** Asks before a screen with unsaved input is left. Call the returned function once it is saved, then navigate. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useLocale();
  const released = useRef(false);

  useExitGuard(
    unsaved,
    () =>
      released.current ||
      confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        action: t('discard.confirm'),
        dismiss: t('discard.keep'),
        destructive: true,
      }),
  );

  return () => {
    released.current = true;
  };
}
