import { PointsBuilder } from '../route/points';
import type { Recording } from '../workout/recording';
import { SPORTS } from '../workout/sport';

export interface HistoryOptions {
  seed: number;
  workouts: number;
  /** Roughly how many points in all. */
  points?: number;
  /** Epoch milliseconds; the last workout ends shortly before. */
  until: number;
}

export interface History extends Iterable<Recording> {
  length: number;
  /** In start order. Gives the same recording whatever was asked for before. */
  at(index: number): Recording;
}

export function generateHistory({ seed, workouts, points, until }: HistoryOptions): History {
  const perWorkout = Math.ceil((points ?? workouts * 600) / workouts);
  const at = (index: number): Recording => {
    const sport = SPORTS[index % SPORTS.length];
    const start = until - (workouts - index) * 86_400_000;
    const radius = (sport === 'cycling' ? 0.04 : 0.008) * (1 + ((index + seed) % 5) / 10);
    const route = new PointsBuilder();
    for (let i = 0; i < perWorkout; i++) {
      const turn = (i / perWorkout) * 2 * Math.PI;
      const [lat, lon] = [47.8 + radius * Math.sin(turn), 8 + radius * (1 - Math.cos(turn))];
      route.add(start + (i / perWorkout) * 3_600_000, lat, lon, 400 + 2000 * (lon - 8));
    }
    const device = { distanceM: null, durationS: 3600, energyKcal: 500, elevGainM: null };
    const end = start + 3_600_000;
    const facts = { origin: 'sample', source: 'Sample', name: null, sport, start, end } as const;
    return { ...facts, device, points: route.build() };
  };
  return {
    length: workouts,
    at,
    *[Symbol.iterator]() {
      for (let index = 0; index < workouts; index++) yield at(index);
    },
  };
}
