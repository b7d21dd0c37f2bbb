import { View } from 'react-native';
import { useLocale } from '../../context/locale';
import { layout } from '../metrics';
import Tip from '../Tip';

export default function PlacementTips() {
  const { t } = useLocale();
  return (
    <View style={layout.tight}>
      <Tip>{t('timegrapher.tips.placement')}</Tip>
      <Tip>{`${t('caveats.acoustic')} ${t('timegrapher.tips.limits')}`}</Tip>
    </View>
  );
}
