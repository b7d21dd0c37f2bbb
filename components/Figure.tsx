import { StyleSheet, View } from 'react-native';
import type { Tone } from '../context/themes';
import AppText from './AppText';

interface Props {
  label: string;
  value: string;
  unit?: string;
  /** A line below, such as the ± or why there is no value. */
  note?: string;
  /** The main figure of its screen. */
  large?: boolean;
  tone?: Tone;
  testID?: string;
}

/** A measured value with its name and unit. Small ones share a `layout.wrap` row. */
export default function Figure({ label, value, unit, note, large, tone, testID }: Props) {
  return (
    <View accessible testID={testID} style={large ? undefined : styles.small}>
      <AppText kind="label" tone="muted" centred>
        {label}
      </AppText>
      <AppText kind={large ? 'figure' : 'section'} tone={tone} centred style={styles.value}>
        {value}
        {unit !== undefined && (
          <AppText kind={large ? 'heading' : 'label'} tone={tone}>
            {` ${unit}`}
          </AppText>
        )}
      </AppText>
      {note !== undefined && (
        <AppText kind="small" tone="muted" centred>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  small: { flexGrow: 1, flexShrink: 1, alignSelf: 'flex-start' },
  value: { fontVariant: ['tabular-nums'] },
});
