import { create } from 'zustand';
import { errorMessage } from '@/core/error-message';
import type { Position } from '@/core/geo/position';
import type { Viewport } from '@/core/heat/camera';
import { coverageFor, covers, type Coverage } from '@/core/heat/coverage';
import type { Scene } from '@/core/heat/heat-engine';
import { openHeat } from '@/platform/heat';
import type { Heat } from '@/platform/heat/types';
import { useLibrary } from './library';

/** The surroundings wait until the map has been left alone for this long. */
const SURROUNDINGS_DELAY_MS = 700;

interface Picture {
  url: string;
  scene: Scene;
  coverage: Coverage;
}

interface HeatState {
  /** Stays until the next one is ready. */
  picture: Picture | null;
  /** URL of the coarse heat around the picture. */
  surroundings: string | null;
  /** GeoJSON text of the latest routes while the timeline moves. */
  latest: string | null;
  failure: string | null;
}

const NOTHING_DRAWN: HeatState = { picture: null, surroundings: null, latest: null, failure: null };

export const useHeat = create<HeatState>(() => NOTHING_DRAWN);

export function isCurrent(picture: Picture | null, scene: Scene, viewport: Viewport): boolean {
  return picture?.scene === scene && covers(picture.coverage, viewport);
}

interface Session extends Heat {
  /** The kinds of request that the engine is working on. */
  working: Set<string>;
}

let session: Session | null = null;
let wanted: { scene: Scene; viewport: Viewport; withSurroundings: boolean } | null = null;
let wantedLatest: number | null = null;
let surroundingsTimer: ReturnType<typeof setTimeout> | undefined;

function currentSession(): Session {
  return (session ??= {
    ...openHeat(() => useHeat.setState({ failure: 'Its background worker stopped.' })),
    working: new Set(),
  });
}

/** Starts the engine, which then loads beside the library. Returns the URL of an empty picture. */
export function startHeat(): string {
  return currentSession().emptyUrl;
}

/** Forgets every track and picture, and begins again. */
export function restartHeat(): void {
  session?.close();
  session = null;
  useHeat.setState(NOTHING_DRAWN);
  void catchUp();
}

// Deleted routes must not live on in the engine's memory or files.
useLibrary.subscribe((now, before) => {
  if (now.summaries.size > 0 || before.summaries.size === 0) return;
  wanted = null;
  restartHeat();
});

/** Null stops all work until the next call. */
export function wantHeat(next: typeof wanted): void {
  wanted = next;
  void catchUp();
}

/** Runs one loop of each kind at a time, so that requests which pile up become one. */
async function work(kind: string, loop: (own: Session) => Promise<void>): Promise<void> {
  const own = currentSession();
  if (own.working.has(kind) || useHeat.getState().failure !== null) return;
  own.working.add(kind);
  try {
    await loop(own);
  } catch (error) {
    if (session === own) useHeat.setState({ failure: errorMessage(error) });
  } finally {
    own.working.delete(kind);
  }
}

function catchUp(): Promise<void> {
  clearTimeout(surroundingsTimer);
  return work('heat', async (own) => {
    while (wanted) {
      const { scene, viewport, withSurroundings } = wanted;
      const { picture, surroundings } = useHeat.getState();
      if (isCurrent(picture, scene, viewport)) {
        if (withSurroundings && surroundings === null) {
          surroundingsTimer = setTimeout(drawSurroundings, SURROUNDINGS_DELAY_MS);
        }
        return;
      }
      const coverage = coverageFor(viewport);
      if (picture?.scene !== scene) void own.engine.show(scene);
      const url = await own.engine.draw(coverage);
      if (session !== own) return;
      useHeat.setState({ picture: { url, scene, coverage }, surroundings: null });
    }
  });
}

function drawSurroundings(): Promise<void> {
  return work('surroundings', async ({ engine }) => {
    const { picture } = useHeat.getState();
    if (!picture || !wanted) return;
    const surroundings = await engine.drawSurroundings(wanted.viewport, picture.coverage.box);
    if (useHeat.getState().picture === picture) useHeat.setState({ surroundings });
  });
}

/** Highlights the last routes before a stop of the timeline. Null ends it. */
export function wantLatest(stop: number | null): void {
  wantedLatest = stop;
  if (stop === null) return useHeat.setState({ latest: null });
  void work('latest', async ({ engine }) => {
    for (let drawn = null; wantedLatest !== null && wantedLatest !== drawn;) {
      const { picture } = useHeat.getState();
      if (!picture) return;
      drawn = wantedLatest;
      const latest = await engine.drawLatest(drawn, picture.coverage);
      if (wantedLatest !== null) useHeat.setState({ latest });
    }
  });
}

/** Ids, in start order, of the routes on the road nearest a tap. */
export async function routesAt(position: Position, zoom: number, stop: number): Promise<string[]> {
  const { picture, failure } = useHeat.getState();
  return picture && failure === null ? currentSession().engine.routesAt(position, zoom, stop) : [];
}
