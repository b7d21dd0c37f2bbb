import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import AppText from './AppText';

/** `fraction` runs from 0 to 1. */
export default function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const theme = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={[styles.bar, { backgroundColor: theme.hairline }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: theme.action }]} />
      </View>
      <AppText kind="small" tone="muted" centred>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  bar: { height: 6, borderRadius: 3 },
});
