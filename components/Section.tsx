import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import { GAP, layout } from './metrics';

export default function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={[layout.stack, styles.section]}>
      <AppText kind="section" role="heading" centred>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: GAP },
});
