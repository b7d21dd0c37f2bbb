import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { GUTTER, layout } from './metrics';
import PageFrame, { type PageProps } from './PageFrame';

/** A screen that scrolls and keeps the focused field above the keyboard. Its children are spaced evenly. */
export default function Page({ children, ...frame }: PageProps & { children?: ReactNode }) {
  return (
    <PageFrame {...frame}>
      {(title) => (
        <KeyboardAwareScrollView
          bottomOffset={frame.footer ? 110 : 40}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={[layout.column, styles.content]}
        >
          {title}
          {children}
        </KeyboardAwareScrollView>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GUTTER, paddingBottom: 2 * GUTTER },
});
