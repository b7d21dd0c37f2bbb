import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from './dialogs';
import { useLocale } from './locale';

/** Asks before a screen with an unsaved measurement is left. The returned function asks before anything else drops it. */
export function useTakeGuard(unsaved: boolean): () => Promise<boolean> {
  const { t } = useLocale();
  const navigation = useNavigation();
  const mayDiscard = async () =>
    !unsaved ||
    confirm({
      title: t('timegrapher.discard.title'),
      message: t('timegrapher.discard.message'),
      action: t('discard.confirm'),
      dismiss: t('timegrapher.discard.keep'),
      destructive: true,
    });

  usePreventRemove(unsaved, async ({ data }) => {
    if (await mayDiscard()) navigation.dispatch(data.action);
  });

  return mayDiscard;
}
