import { lazy, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartOption } from './option';

const EChart = lazy(() => import('./EChart'));

interface Props {
  /** Memoise it: the chart is drawn anew whenever it changes. */
  option: ChartOption;
  height: number;
  /** What the chart shows, in words. */
  label: string;
}

/** A still picture as wide as its parent. Whatever moves or responds is laid over it. */
export function Chart({ option, height, label }: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      // A hidden tab measures 0, and should not lose its picture.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <View style={styles.picture}>
        <Suspense>{width > 0 && <EChart option={option} width={width} height={height} />}</Suspense>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { position: 'absolute', pointerEvents: 'none' } });
