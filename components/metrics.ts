import { StyleSheet } from 'react-native';
import { moderateScale } from 'react-native-size-matters';

export const GAP = 12;
export const GUTTER = 16;
/** The least size of anything that can be tapped. */
export const TARGET = 44;
export const TAB_BAR_HEIGHT = 60;
export const MAX_PAGE_WIDTH = 560;

/** A size that follows the screen, capped in wide windows. */
export const scaled = (size: number): number => Math.round(Math.min(moderateScale(size), size * 1.15));

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: GAP },
  tight: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  /** A row whose children drop to the next line when text is large. */
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  column: { width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center', paddingHorizontal: GUTTER },
});
