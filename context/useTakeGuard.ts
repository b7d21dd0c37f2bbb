import { confirm } from './dialogs';
import { useLocale } from './locale';
import { useExitGuard } from './useExitGuard';

/** Asks before a screen with an unsaved measurement is left. The returned function asks before anything else drops it. */
export function useTakeGuard(unsaved: boolean): () => Promise<boolean> {
  const { t } = useLocale();
  const mayDiscard = async () =>
    !unsaved ||
    confirm({
      title: t('timegrapher.discard.title'),
      message: t('timegrapher.discard.message'),
      action: t('discard.confirm'),
      dismiss: t('timegrapher.discard.keep'),
      destructive: true,
    });

  useExitGuard(unsaved, mayDiscard);
  return mayDiscard;
}
