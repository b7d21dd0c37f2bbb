import { View } from 'react-native';
import { useLocale } from '../../context/locale';
import { summarise, type Sitting } from '../../records/sittings';
import Card from '../Card';
import Figure from '../Figure';
import { layout } from '../metrics';
import { useFigureTexts } from './useFigureTexts';

/** The mean and the spread of a sitting, once it has two positions. */
export default function SittingFigures({ sitting }: { sitting: Sitting }) {
  const { t, format } = useLocale();
  const texts = useFigureTexts();
  const summary = summarise(sitting);
  if (!summary) return null;
  const unit = t('units.secPerDay');
  return (
    <Card>
      <View style={layout.wrap}>
        <Figure
          testID="mean"
          label={t('results.mean')}
          value={texts.rate(summary.meanSecPerDay)}
          unit={unit}
          note={t('results.positions', { count: summary.positions })}
        />
        <Figure
          testID="spread"
          label={t('results.spread')}
          value={format.number(summary.spreadSecPerDay, 1)}
          unit={unit}
          note={t('results.spreadNote')}
        />
      </View>
    </Card>
  );
}
