import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../context/themes';
import { useTheme } from '../context/useTheme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import { layout } from './metrics';

const ICONS = {
  ink: 'information-circle',
  muted: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const;

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  /** Buttons that deal with it. */
  children?: ReactNode;
}

/** Something that happened or is the matter, told in the page. */
export default function Notice({ message, title, tone = 'ink', children }: Props) {
  const theme = useTheme();
  return (
    <Card style={[styles.notice, { borderColor: tone === 'ink' ? theme.hairline : theme[tone] }]}>
      <View role="alert" style={layout.row}>
        <Icon name={ICONS[tone]} color={theme[tone]} />
        <View style={[layout.fill, layout.tight]}>
          {title !== undefined && <AppText kind="strong">{title}</AppText>}
          <AppText>{message}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { borderWidth: 1, borderRadius: 10 },
});
