import type { Ref } from 'react';

export interface ChartSurfaceProps {
  /** What ECharts draws into. On the phone it only stands in for an element. */
  ref: Ref<HTMLDivElement>;
}
