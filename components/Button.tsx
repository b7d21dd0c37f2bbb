import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { TARGET } from './metrics';
import Tappable, { type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** A screen has one `main` button. */
  kind?: 'main' | 'outline' | 'danger' | 'link';
  /** Shares a `layout.wrap` row with others, and takes a line of its own when it needs one. */
  grow?: boolean;
}

export default function Button({ label, icon, kind = 'main', grow, style, ...props }: Props) {
  const theme = useTheme();
  const color = { main: theme.onAction, outline: theme.ink, danger: theme.danger, link: theme.ink }[kind];
  const surface =
    kind === 'main' ? { backgroundColor: theme.action, borderColor: theme.action } : { borderColor: color };
  return (
    <Tappable
      aria-label={label}
      {...props}
      style={[styles.pill, surface, kind === 'link' && styles.link, grow && styles.grow, style]}
    >
      {(busy) => (
        <>
          {icon && <Icon name={icon} color={color} size={20} />}
          <AppText
            centred
            kind={kind === 'main' ? 'button' : 'strong'}
            style={[{ color }, kind === 'link' && styles.underlined]}
          >
            {label}
          </AppText>
          {busy && (
            <View aria-hidden>
              <ActivityIndicator color={color} />
            </View>
          )}
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 10,
    borderRadius: 26,
    borderWidth: 1.5,
  },
  link: { minHeight: TARGET, borderWidth: 0, paddingHorizontal: 8 },
  underlined: { textDecorationLine: 'underline' },
  grow: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
