import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/locale';
import Button from '../Button';
import Notice from '../Notice';

export default function LostEditsNotice({ count }: { count: number }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  if (count === 0) return null;
  return (
    <Notice tone="warning" message={t('lostEdits.count', { count })}>
      <Button kind="outline" label={t('lostEdits.review')} onPress={() => navigation.navigate('LostEdits')} />
    </Notice>
  );
}
