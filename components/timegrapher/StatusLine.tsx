import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/locale';
import type { Tone } from '../../context/themes';
import { useTheme } from '../../context/useTheme';
import type { Quality } from '../../timegrapher';
import AppText from '../AppText';
import Icon, { type IconName } from '../Icon';
import { layout } from '../metrics';
import type { Standing } from './display';

const STANDINGS: Record<Standing, { icon: IconName; tone: Tone }> = {
  ready: { icon: 'ellipse-outline', tone: 'muted' },
  searching: { icon: 'mic', tone: 'ink' },
  provisional: { icon: 'hourglass-outline', tone: 'warning' },
  settled: { icon: 'radio-button-on', tone: 'ink' },
  stale: { icon: 'pause-circle', tone: 'warning' },
  held: { icon: 'checkmark-circle', tone: 'ink' },
  unreliable: { icon: 'alert-circle', tone: 'danger' },
};

const SIGNALS: Record<Quality, { lit: number; tone: Tone }> = {
  none: { lit: 0, tone: 'muted' },
  weak: { lit: 2, tone: 'warning' },
  good: { lit: 4, tone: 'good' },
};

export default function StatusLine({ standing, quality }: { standing: Standing; quality: Quality }) {
  const { t } = useLocale();
  const theme = useTheme();
  const { icon, tone } = STANDINGS[standing];
  const signal = SIGNALS[quality];
  return (
    <View aria-live="polite" style={[layout.wrap, styles.line]}>
      <View style={styles.item}>
        <Icon name={icon} size={16} color={theme[tone]} />
        <AppText kind="label" tone={tone}>
          {t(`timegrapher.standing.${standing}`)}
        </AppText>
      </View>
      <View style={styles.item}>
        <AppText kind="label" tone={signal.tone}>
          {t(`timegrapher.quality.${quality}`)}
        </AppText>
        <View style={styles.meter}>
          {[4, 7, 10, 13].map((height, index) => (
            <View
              key={height}
              style={[
                styles.bar,
                { height, backgroundColor: theme[index < signal.lit ? signal.tone : 'hairline'] },
              ]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'space-between', rowGap: 2 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1 },
});
