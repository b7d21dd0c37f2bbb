import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Card from './Card';
import { layout } from './metrics';

/** Names and values in a card. Entries with no value are left out. */
export default function Details({
  entries,
}: {
  entries: readonly (readonly [label: string, value: string | null | undefined])[];
}) {
  return (
    <Card>
      {entries.map(([label, value]) =>
        value ? (
          <View key={label} accessible style={[layout.wrap, styles.entry]}>
            <AppText tone="muted">{label}</AppText>
            <AppText kind="strong" selectable>
              {value}
            </AppText>
          </View>
        ) : null,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { justifyContent: 'space-between', rowGap: 2 },
});
