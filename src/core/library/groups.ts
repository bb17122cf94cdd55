import type { Workout } from '../workout/workout';

export interface Group {
  /** When the day, month or year begins. */
  from: number;
  workouts: Workout[];
}

const BEGINNINGS = {
  day: (date: Date, later: number) =>
    new Date(date.getFullYear(), date.getMonth(), date.getDate() + later),
  month: (date: Date, later: number) => new Date(date.getFullYear(), date.getMonth() + later),
  year: (date: Date, later: number) => new Date(date.getFullYear() + later, 0),
};

/** Takes workouts in start order, and so needs the calendar once per group, not per workout. */
export function groupBy(unit: keyof typeof BEGINNINGS, workouts: readonly Workout[]): Group[] {
  const beginning = BEGINNINGS[unit];
  const groups: Group[] = [];
  let to = -Infinity;
  for (const workout of workouts) {
    if (workout.start >= to) {
      const date = new Date(workout.start);
      groups.push({ from: +beginning(date, 0), workouts: [] });
      to = +beginning(date, 1);
    }
    groups[groups.length - 1].workouts.push(workout);
  }
  return groups;
}
