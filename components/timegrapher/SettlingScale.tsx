import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/locale';
import { useTheme } from '../../context/useTheme';
import { GOOD_SEC, SETTLED_SEC } from '../../timegrapher';
import AppText from '../AppText';
import { useFigureTexts } from './useFigureTexts';

const GRADUATIONS = 40;

/** A ruler that fills as steady ticking adds up to `goalSec`. */
function SettlingScale({ stableSec, goalSec }: { stableSec: number; goalSec: number }) {
  const { t } = useLocale();
  const theme = useTheme();
  const texts = useFigureTexts();
  const reached = Math.min(stableSec, goalSec);
  const milestones =
    goalSec === GOOD_SEC
      ? [
          t('timegrapher.progress.settled', { time: texts.duration(SETTLED_SEC) }),
          t('timegrapher.progress.good', { time: texts.duration(GOOD_SEC) }),
        ]
      : ['', texts.duration(goalSec)];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('timegrapher.progress.label', { time: texts.duration(stableSec) })}
      aria-valuemin={0}
      aria-valuemax={goalSec}
      aria-valuenow={reached}
    >
      <View style={styles.scale}>
        {Array.from({ length: GRADUATIONS + 1 }, (_, index) => (
          <View
            key={index}
            style={[
              styles.graduation,
              index % (GRADUATIONS / 2) === 0 && styles.major,
              {
                backgroundColor:
                  reached > 0 && index / GRADUATIONS <= reached / goalSec ? theme.ink : theme.hairline,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.labels}>
        {[texts.duration(stableSec), ...milestones].map((label, index) => (
          <View key={index} style={[styles.label, PLACES[index]]}>
            <AppText kind="small" tone="muted" style={styles.text}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

export default memo(SettlingScale);

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'flex-start' },
  graduation: { width: 2, height: 8 },
  major: { height: 14 },
  labels: { flexDirection: 'row', marginTop: 2 },
  label: { flex: 1 },
  middle: { alignItems: 'center', flexGrow: 1.4 },
  end: { alignItems: 'flex-end' },
  text: { fontSize: 12, fontVariant: ['tabular-nums'], maxWidth: '100%' },
});

const PLACES = [undefined, styles.middle, styles.end];
