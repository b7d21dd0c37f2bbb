import { Canvas } from '@shopify/react-native-skia';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  /** What the chart shows, in words, for those who can't see it. */
  label: string;
  height: number;
  children(size: { width: number; height: number }): ReactNode;
}

/** A Skia canvas as wide as its parent. It never mirrors, so time runs to the right in every language. */
export default function Chart({ label, height, children }: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <Canvas style={{ width, height }}>{children({ width, height })}</Canvas>}
    </View>
  );
}
