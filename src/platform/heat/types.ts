import type { HeatEngine } from '@/core/heat/heat-engine';

export interface Heat {
  engine: Pick<HeatEngine, keyof HeatEngine>;
  /** Rejects if the engine dies, after which its calls never answer. */
  death: Promise<never>;
  /** A picture of nothing, as a URL of the kind that the engine gives. */
  emptyUrl: string;
  /** Forgets every track and picture. */
  close(): void;
}
