import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../context/useTheme';
import AppText from './AppText';
import { GUTTER, layout } from './metrics';
import Tappable from './Tappable';

const TRAVEL = 20;

/** A dark row that is one switch as a whole. */
export default function SwitchRow({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): unknown;
}) {
  const theme = useTheme();
  const { fill, ink } = theme.features[theme.dark ? 2 : 0];
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[layout.row, styles.row, { backgroundColor: fill }]}
    >
      <AppText kind="strong" style={[layout.fill, { color: ink }]}>
        {label}
      </AppText>
      <View style={[styles.track, { borderColor: ink, backgroundColor: value ? ink : fill }]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: value ? fill : ink,
              marginStart: value ? TRAVEL : 0,
              transitionProperty: 'all',
              transitionDuration: 120,
            },
          ]}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, borderRadius: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
  track: { width: 30 + TRAVEL, height: 30, borderRadius: 15, borderWidth: 2, padding: 3 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
