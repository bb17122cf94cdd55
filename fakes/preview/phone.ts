import { generateHistory } from '../../src/core/sample/history';
import type { Recording } from '../../src/core/workout/recording';
import { account, type Standing } from '../expo-iap/store-account';
import { savedWorkoutOf } from '../healthkit/from-recording';
import {
  deleteWorkout,
  health,
  saveWorkout,
  type HealthAccess,
} from '../healthkit/health-database';

const KEY = 'simulated-phone';
const HISTORY = { seed: 7, workouts: 120 };

export interface PhoneSettings {
  access: HealthAccess;
  locked: boolean;
  standing: Standing;
  reachable: boolean;
}

/** What a browser test sets before the page loads. */
interface PhoneSeed extends Partial<PhoneSettings> {
  recordings?: Recording[];
}

export type HealthEvent = 'record' | 'recordWithoutRoute' | 'deliverRoutes' | 'deleteLatest';

const { recordings, ...seeded } = (globalThis as { phoneSeed?: PhoneSeed }).phoneSeed ?? {};

/** Health is rebuilt on each load, from the same history and the events since. */
const saved: PhoneSettings & { since: number; events: { event: HealthEvent; at: number }[] } = {
  access: 'undecided',
  locked: false,
  standing: 'none',
  reachable: true,
  since: Date.now(),
  events: [],
  ...seeded,
  ...JSON.parse(localStorage.getItem(KEY) ?? '{}'),
};

const undelivered = new Set<string>();

function apply({ event, at }: (typeof saved.events)[number]): void {
  const latest = [...health.workouts.values()].sort((a, b) => b.start - a.start)[0];
  if (event === 'deliverRoutes') {
    undelivered.clear();
  } else if (event === 'deleteLatest') {
    if (latest) deleteWorkout(latest.uuid);
  } else {
    const [recording] = generateHistory({ seed: at % 1000, workouts: 1, until: at });
    // After every other workout, so that it is not taken for a second recording of one.
    const shift = Math.max(saved.since, latest?.end ?? 0) + 60_000 + (at % 1000) - recording.start;
    const points = { ...recording.points, time: recording.points.time.map((t) => t + shift) };
    const [start, end] = [recording.start + shift, recording.end + shift];
    const workout = savedWorkoutOf({ ...recording, points, start, end });
    if (event === 'recordWithoutRoute') undelivered.add(workout.uuid);
    saveWorkout({
      ...workout,
      routes: () => (undelivered.has(workout.uuid) ? [] : workout.routes()),
    });
  }
}

export function readSettings(): PhoneSettings {
  const { access, locked } = health;
  return { access, locked, standing: account.standing, reachable: account.reachable };
}

/** With no argument, only remembers what the app has changed, such as a purchase. */
export function changeSettings(changes: Partial<PhoneSettings> = {}): void {
  const { access, locked, standing, reachable } = Object.assign(saved, readSettings(), changes);
  Object.assign(health, { access, locked });
  Object.assign(account, { standing, reachable });
  localStorage.setItem(KEY, JSON.stringify(saved));
}

export function happen(event: HealthEvent): void {
  const entry = { event, at: Date.now() };
  saved.events.push(entry);
  apply(entry);
  changeSettings();
}

export function startPhone(): void {
  changeSettings({ ...saved });
  for (const recording of recordings ?? generateHistory({ ...HISTORY, until: saved.since })) {
    saveWorkout(savedWorkoutOf(recording));
  }
  saved.events.forEach(apply);
  account.listeners.add(() => changeSettings());
}
