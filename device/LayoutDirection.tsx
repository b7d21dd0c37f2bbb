import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';

/** Phones swap left and right for text inside a right-to-left view. */
export const ALIGN_START: TextStyle = { textAlign: 'left' };

/** Lays its children out from the right or from the left, at once and with no restart. */
export default function LayoutDirection({
  rtl,
  fill,
  children,
}: {
  rtl: boolean;
  fill?: boolean;
  children: ReactNode;
}) {
  return <View style={{ direction: rtl ? 'rtl' : 'ltr', flex: fill ? 1 : undefined }}>{children}</View>;
}
