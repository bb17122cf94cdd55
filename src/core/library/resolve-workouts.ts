import type { Summary } from '../workout/summary';
import type { Edit, Workout } from '../workout/workout';
import { byStart, groupRecordings } from './duplicates';

export type Edits = ReadonlyMap<string, Edit>;

/** What screens show, in start order: one workout for each group of twins, unless it is removed. */
export function resolveWorkouts(summaries: Iterable<Summary>, edits: Edits): Workout[] {
  return resolveLibrary(summaries, edits).workouts;
}

export function resolveLibrary(summaries: Iterable<Summary>, edits: Edits) {
  const workouts: Workout[] = [];
  const removed: Workout[] = [];
  for (const group of groupRecordings(summaries)) {
    const edit = editOf(group, edits);
    (edit.removed ? removed : workouts).push(toWorkout(group, edit));
  }
  return { workouts: workouts.sort(byStart), removed: removed.sort(byStart) };
}

/** An edit is stored for every recording known at the time; those that come later inherit it. */
export function editOf(group: Summary[], edits: Edits): Edit {
  return group.reduceRight<Edit>((edit, { id }) => Object.assign(edit, edits.get(id)), {});
}

// Screens and caches compare workouts by identity, so an unchanged one stays the same object.
const lastMade = new WeakMap<Summary, Workout>();

function toWorkout(group: Summary[], edit: Edit): Workout {
  const [best] = group;
  const name = group.find(({ recorded }) => recorded.name)?.recorded.name ?? null;
  const namedSport = group.find(({ recorded }) => recorded.sport);
  const chosenType = edit.type ?? namedSport?.recorded.sport;
  const type = chosenType ?? best.type;
  const typeGuessed = best.typeGuessed && !chosenType;
  const { favorite = false, excluded = false } = edit;

  const last = lastMade.get(best);
  if (
    last?.name === name &&
    last.type === type &&
    last.typeGuessed === typeGuessed &&
    last.favorite === favorite &&
    last.excluded === excluded &&
    last.recordingIds.length === group.length &&
    group.every(({ id }, i) => id === last.recordingIds[i])
  ) {
    return last;
  }
  const recordingIds = group.map(({ id }) => id);
  const workout = { ...best, name, type, typeGuessed, favorite, excluded, recordingIds };
  lastMade.set(best, workout);
  return workout;
}
