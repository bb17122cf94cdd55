import { workoutTitle } from '../library/workout-title';
import type { Points } from '../route/points';
import type { Recording } from '../workout/recording';
import type { Workout } from '../workout/workout';

/** The recording under the name and type that the user sees. */
export function exportedRecording(workout: Workout, points: Points): Recording {
  return { ...workout.recorded, name: workoutTitle(workout), sport: workout.type, points };
}
