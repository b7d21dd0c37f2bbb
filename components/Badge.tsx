import { StyleSheet, View } from 'react-native';
import type { Tone } from '../context/themes';
import { useTheme } from '../context/useTheme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

/** A state in a word, such as the signal's quality or the time's source. */
export default function Badge({
  label,
  tone = 'ink',
  icon,
  centred,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
  centred?: boolean;
}) {
  const color = useTheme()[tone];
  return (
    <View style={[styles.badge, { borderColor: color }, centred && styles.centred]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText kind="label" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 14,
    borderWidth: 1,
  },
  centred: { alignSelf: 'center' },
});
