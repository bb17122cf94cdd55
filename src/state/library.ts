import { create } from 'zustand';
import { ANALYSIS_VERSION } from '@/core/analysis/version';
import { errorMessage } from '@/core/error-message';
import { Contents } from '@/core/library/contents';
import { unreadableMessage } from '@/core/library/messages';
import { readPreferences } from '@/core/library/preferences';
import { resolveLibrary } from '@/core/library/resolve-workouts';
import type { Applied, Change } from '@/core/library/store';
import type { MeasuredRoute } from '@/core/route/measured-route';
import { createSerialQueue } from '@/core/serial-queue';
import type { Summary } from '@/core/workout/summary';
import type { Edit, Workout } from '@/core/workout/workout';
import { onChangeElsewhere, openStore, requestPersistence } from '@/platform/storage';
import { showNotice } from './notice';
import { setPreferences } from './preferences';

interface Library {
  status: 'loading' | 'ready' | 'failed';
  error: string | null;
  /** In start order. */
  workouts: Workout[];
  /** Removed by the user, who can bring them back. */
  removed: Workout[];
  /** Every recording, by id. */
  summaries: ReadonlyMap<string, Summary>;
  values: Record<string, unknown>;
  /** Ids of damaged records. */
  unreadable: string[];
}

export const useLibrary = create<Library>(() => ({
  status: 'loading',
  error: null,
  workouts: [],
  removed: [],
  summaries: new Map(),
  values: {},
  unreadable: [],
}));

let contents = new Contents();
let loaded = false;
let persistenceRequested = false;
const inTurn = createSerialQueue();

/** Never rejects: a failure is in `useLibrary`, and another call tries again. */
export function openLibrary(): Promise<void> {
  return inTurn(load).catch(() => {});
}

async function load(): Promise<void> {
  if (loaded) return;
  try {
    const store = await openStore();
    onChangeElsewhere((change) => {
      void inTurn(async () => (change === 'cleared' ? forgetEverything() : absorb(change)));
    });
    contents = new Contents(await store.readLibrary());
  } catch (error) {
    useLibrary.setState({ status: 'failed', error: errorMessage(error) });
    throw error;
  }
  loaded = true;
  publishLibrary();
  if (contents.unreadable.size > 0) announceUnreadable();
}

function announceUnreadable(): void {
  showNotice({ message: unreadableMessage(contents.unreadable.size), problem: true });
}

/** Stores the change whole or rejects. The sample goes with the first real workout. */
export function commit(change: Change): Promise<void> {
  return inTurn(async () => {
    await load();
    absorb(await (await openStore()).commit(contents.withConsequences(change)));
    if (!persistenceRequested && change.put?.length && contents.sampleIds.size === 0) {
      persistenceRequested = true;
      void requestPersistence();
    }
  });
}

/** For a change that the user made: shows a failure instead of rejecting, and says if it is saved. */
export async function save(change: Change): Promise<boolean> {
  try {
    await commit(change);
    return true;
  } catch (error) {
    showNotice({ message: `That change was not saved. ${errorMessage(error)}`, problem: true });
    return false;
  }
}

function absorb(change: Applied): void {
  const hadSample = contents.sampleIds.size > 0;
  contents.apply(change);
  if (hadSample && contents.sampleIds.size === 0) {
    // They pointed at the sample's places and years.
    setPreferences({ camera: null, period: 'all', periodOffset: 0, customRange: null });
  }
  const partOfLongJob =
    change.summaries.length > 0 && change.removed.length === 0 && change.edits.size === 0;
  const waitMs = partOfLongJob ? quietUntil - performance.now() : 0;
  if (waitMs <= 0) return publishLibrary();
  if (Object.keys(change.values).length > 0) useLibrary.setState({ values: contents.values });
  publishTimer ??= setTimeout(publishLibrary, waitMs);
}

let publishTimer: ReturnType<typeof setTimeout> | undefined;
let quietUntil = 0;

/** Brings the screens up to date now. During an import, commits reach them only now and then. */
export function publishLibrary(): void {
  clearTimeout(publishTimer);
  publishTimer = undefined;
  if (!loaded) return;
  // Each update costs the screens time in proportion to the library, so the pauses grow with it.
  quietUntil = performance.now() + 400 + contents.summaries.size / 2;

  const { workouts, removed } = resolveLibrary(contents.summaries.values(), contents.edits);
  useLibrary.setState((last) => ({
    status: 'ready',
    error: null,
    workouts: unlessEqual(workouts, last.workouts),
    removed: unlessEqual(removed, last.removed),
    summaries: new Map(contents.summaries),
    values: contents.values,
    unreadable: unlessEqual([...contents.unreadable], last.unreadable),
  }));
  if (workouts.some(isOutdated)) void import('./reanalysis').then((job) => job.reanalyseOutdated());
}

/** Whether its figures were made for another type, or by another version of the analysis. */
export function isOutdated({ id, type, analysisVersion }: Workout): boolean {
  return analysisVersion !== ANALYSIS_VERSION || contents.summaries.get(id)?.type !== type;
}

function unlessEqual<Item>(next: Item[], last: Item[]): Item[] {
  return next.length === last.length && next.every((item, i) => item === last[i]) ? last : next;
}

/**
 * Includes every finished commit, which `useLibrary` may not show yet. Leaves out damaged records,
 * so that importing them again mends them.
 */
export function currentSummaries(): ReadonlyMap<string, Summary> {
  const { summaries, unreadable } = contents;
  return unreadable.size
    ? new Map([...summaries].filter(([id]) => !unreadable.has(id)))
    : summaries;
}

export const currentEdits = (): ReadonlyMap<string, Edit> => contents.edits;

/** Null where there is none. */
export async function readValue(key: string): Promise<unknown> {
  return (await openStore()).readValue(key);
}

/** By the id of any of its recordings. */
export function useWorkout(id: string | undefined): Workout | undefined {
  return useLibrary(({ workouts }) =>
    id === undefined ? undefined : workouts.find(({ recordingIds }) => recordingIds.includes(id)),
  );
}

export function editWorkout(workout: Workout, edit: Edit): Promise<boolean> {
  return save({ edits: new Map(workout.recordingIds.map((id) => [id, edit])) });
}

export async function loadRoute(workout: Workout): Promise<MeasuredRoute | null> {
  if (!workout.route) return null;
  const [store, { measureStoredRoute }] = await Promise.all([
    openStore(),
    import('@/core/library/reanalyse'),
  ]);
  try {
    return measureStoredRoute(await store.readRoute(workout.id), workout.type);
  } catch (error) {
    markUnreadable([workout.id]);
    throw error;
  }
}

/** For damage that shows only when a route or track is read. */
export function markUnreadable(ids: string[]): void {
  const known = contents.unreadable.size;
  for (const id of ids) if (contents.summaries.has(id)) contents.unreadable.add(id);
  if (contents.unreadable.size === known) return;
  publishLibrary();
  announceUnreadable();
}

/** Deletes what is left of damaged workouts that cannot be shown, and stops warning of the rest. */
export function clearUnreadable(): Promise<boolean> {
  const { summaries, unreadable } = contents;
  return save({
    remove: [...unreadable].filter((id) => !summaries.has(id)),
    edits: new Map([...unreadable].filter((id) => summaries.has(id)).map((id) => [id, {}])),
  });
}

export function removeSample(): Promise<boolean> {
  return save({ remove: [...contents.sampleIds] });
}

/** Empties the store and resets the preferences, in every tab. */
export function clearLibrary(): Promise<void> {
  return inTurn(async () => {
    await (await openStore()).clear();
    forgetEverything();
  });
}

function forgetEverything(): void {
  contents = new Contents();
  publishLibrary();
  setPreferences(readPreferences(undefined));
}
