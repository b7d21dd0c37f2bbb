import { View } from 'react-native';
import { useLocale } from '../../context/locale';
import type { ResultFields } from '../../records/takes';
import { isUnreliable } from '../../timegrapher';
import Badge from '../Badge';
import Figure from '../Figure';
import { layout } from '../metrics';
import { NO_VALUE, useFigureTexts } from './useFigureTexts';

/** A result as it is stored. */
export default function ResultFigures({ result, large }: { result: ResultFields; large?: boolean }) {
  const { t } = useLocale();
  const texts = useFigureTexts();
  const { rateSecPerDay, beatErrorMs, amplitudeDeg } = result;
  const unreliable = isUnreliable(rateSecPerDay);
  const tone = unreliable ? 'muted' : 'ink';
  const rate = (
    <Figure
      large={large}
      label={t('timegrapher.rate')}
      value={texts.rate(rateSecPerDay)}
      unit={t('units.secPerDay')}
      note={texts.range(result)}
      tone={tone}
    />
  );
  return (
    <>
      {large && rate}
      <View style={layout.wrap}>
        {!large && rate}
        <Figure
          label={t('timegrapher.beatError')}
          value={beatErrorMs == null ? NO_VALUE : texts.ms(beatErrorMs)}
          tone={tone}
        />
        <Figure
          label={t('timegrapher.amplitude')}
          value={amplitudeDeg == null ? NO_VALUE : texts.degrees(amplitudeDeg)}
          note={
            amplitudeDeg == null
              ? undefined
              : t('timegrapher.lift', { angle: texts.liftAngle(result.liftAngleDeg) })
          }
          tone={tone}
        />
      </View>
      {unreliable && <Badge centred tone="danger" icon="alert-circle" label={t('results.unreliable')} />}
      {result.quality === 'weak' && <Badge centred tone="warning" label={t('timegrapher.quality.weak')} />}
    </>
  );
}
