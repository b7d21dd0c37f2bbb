import { StyleSheet } from 'react-native';
import { useTheme } from '../context/useTheme';
import Icon, { type IconName } from './Icon';
import { TARGET } from './metrics';
import Tappable, { type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  /** The round button that stands beside a main one. */
  filled?: boolean;
}

export default function IconButton({ icon, label, filled, style, ...props }: Props) {
  const theme = useTheme();
  return (
    <Tappable
      aria-label={label}
      {...props}
      style={[styles.button, filled && [styles.filled, { backgroundColor: theme.action }], style]}
    >
      <Icon name={icon} size={24} color={filled ? theme.onAction : theme.ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  filled: { width: 52, height: 52, borderRadius: 26 },
});
