import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from './dialogs';
import { useLocale } from './locale';

/** Asks before a screen with unsaved input is left. Call the returned function once it is saved, then navigate. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useLocale();
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      released.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        action: t('discard.confirm'),
        dismiss: t('discard.keep'),
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    released.current = true;
  };
}
