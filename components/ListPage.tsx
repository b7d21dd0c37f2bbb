import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GAP, GUTTER, layout } from './metrics';
import PageFrame, { type PageProps } from './PageFrame';

interface Props<Item> extends PageProps {
  items: readonly Item[] | undefined;
  renderItem(item: Item, index: number): ReactElement;
  above?: ReactNode;
  /** Shown when `items` is an empty list. */
  empty?: ReactElement;
  below?: ReactNode;
  onEndReached?(): void;
}

/** A screen around a virtualised list. */
export default function ListPage<Item extends { id: string }>({
  items,
  renderItem,
  above,
  empty,
  below,
  onEndReached,
  ...frame
}: Props<Item>) {
  return (
    <PageFrame {...frame}>
      {(title) => (
        <FlatList
          data={items}
          renderItem={({ item, index }) => renderItem(item, index)}
          ListHeaderComponent={
            <View style={styles.group}>
              {title}
              {above}
            </View>
          }
          ListEmptyComponent={items && empty}
          ListFooterComponent={<View style={styles.group}>{below}</View>}
          onEndReached={onEndReached}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          tabIndex={0}
          contentContainerStyle={[layout.column, styles.content]}
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, paddingBottom: 2 * GUTTER },
  group: { gap: GUTTER, paddingVertical: 2 },
});
