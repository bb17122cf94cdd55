import type { ChartSurfaceProps } from './types';

export { SVGRenderer } from 'echarts/renderers';

export function ChartSurface({ ref }: ChartSurfaceProps) {
  return <div ref={ref} />;
}
