import type { HeatEngine } from '@/core/heat/heat-engine';

export interface Heat {
  engine: Pick<HeatEngine, keyof HeatEngine>;
  /** A picture of nothing, as a URL of the kind that the engine gives. */
  emptyUrl: string;
  /** Forgets every track and picture. */
  close(): void;
}

/** After `onDeath`, the engine's calls never answer. */
export type OpenHeat = (onDeath: () => void) => Heat;
