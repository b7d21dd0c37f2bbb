import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { GUTTER, layout } from './metrics';
import Tappable, { type Handler } from './Tappable';

interface Props {
  title: string;
  /** Smaller lines under the title. Empty ones are left out. */
  lines?: readonly (string | null | undefined | false)[];
  icon?: IconName;
  leading?: ReactNode;
  /** Stands in for the chevron. It may be a button only when the row itself is not. */
  trailing?: ReactNode;
  /** Makes the row a checkbox. */
  checked?: boolean;
  onPress?: Handler;
  children?: ReactNode;
}

export default function Row({
  title,
  lines = [],
  icon,
  leading,
  trailing,
  checked,
  onPress,
  children,
}: Props) {
  const theme = useTheme();
  const style = [
    layout.row,
    styles.row,
    { backgroundColor: theme.card, borderColor: theme.hairline, boxShadow: `0 2px 5px ${theme.shadow}` },
  ];
  const mark = checked === undefined ? 'chevron-forward' : checked ? 'checkmark-circle' : 'ellipse-outline';
  const content = (
    <>
      {icon ? <Icon name={icon} /> : leading}
      <View style={[layout.fill, styles.text]}>
        <AppText kind={icon ? 'button' : 'heading'}>{title}</AppText>
        {lines.filter(Boolean).map((line, index) => (
          <AppText key={index} kind="small" tone="muted">
            {line}
          </AppText>
        ))}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name={mark} />)}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tappable
      onPress={onPress}
      style={style}
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: 10, borderWidth: 1, padding: GUTTER },
  text: { gap: 2 },
});
