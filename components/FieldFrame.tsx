import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/useTheme';
import AppText from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export const INPUT_TEXT = { fontSize: 17, padding: 13 } as const;

/** The label above an input, its filled box, and its error or hint below. */
export default function FieldFrame({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const theme = useTheme();
  return (
    <View style={styles.field}>
      <AppText kind="label">{label}</AppText>
      <View
        style={[
          styles.box,
          { backgroundColor: theme.card, borderColor: error ? theme.danger : theme.hairline },
        ]}
      >
        {children}
      </View>
      {error ? (
        <AppText kind="label" tone="danger" role="alert">
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText kind="small" tone="muted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'flex-start', borderRadius: 12, borderWidth: 1 },
});
