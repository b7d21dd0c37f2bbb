import Ionicons from '@expo/vector-icons/Ionicons';
import { useLocale } from '../context/locale';
import { useTheme } from '../context/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: the control around it carries the label. Arrows that point back or forward mirror with the layout. */
export default function Icon({ name, size = 22, color }: { name: IconName; size?: number; color?: string }) {
  const theme = useTheme();
  const mirrored = useLocale(({ rtl }) => rtl) && /-(back|forward)/.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? theme.ink}
      style={mirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
