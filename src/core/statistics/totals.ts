import type { Workout } from '../workout/workout';

export interface Totals {
  count: number;
  distanceM: number;
  durationS: number;
  /** Null where no workout gives the figure. */
  elevGainM: number | null;
  energyKcal: number | null;
}

export function totalsOf(workouts: readonly Workout[]): Totals {
  const totals: Totals = {
    count: workouts.length,
    distanceM: 0,
    durationS: 0,
    elevGainM: null,
    energyKcal: null,
  };
  for (const { distanceM, durationS, elevGainM, energyKcal } of workouts) {
    totals.distanceM += distanceM;
    totals.durationS += durationS;
    if (elevGainM !== null) totals.elevGainM = (totals.elevGainM ?? 0) + elevGainM;
    if (energyKcal !== null) totals.energyKcal = (totals.energyKcal ?? 0) + energyKcal;
  }
  return totals;
}
