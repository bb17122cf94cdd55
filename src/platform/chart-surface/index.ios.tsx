// Not from the package's root, which loads Skia too.
import SvgChart from '@wuba/react-native-echarts/svgChart';
import type { ChartSurfaceProps } from './types';

export { SVGRenderer } from '@wuba/react-native-echarts/svgChart';

export function ChartSurface({ ref }: ChartSurfaceProps) {
  return <SvgChart ref={ref} handleGesture={false} />;
}
