import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../context/useTheme';
import { GAP, GUTTER } from './metrics';

/** A group of fields or figures. */
export default function Card({ style, ...props }: ViewProps) {
  const theme = useTheme();
  return <View {...props} style={[styles.card, { backgroundColor: theme.card }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: 16, padding: GUTTER, gap: GAP },
});
