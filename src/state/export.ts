import { errorMessage } from '@/core/error-message';
import type { Workout } from '@/core/workout/workout';
import { showNotice } from './notice';

type Exporters = typeof import('./exporters');

async function run(job: (exporters: Exporters) => Promise<void>): Promise<void> {
  try {
    await job(await import('./exporters'));
  } catch (error) {
    showNotice({ message: `The file was not made. ${errorMessage(error)}`, problem: true });
  }
}

export const exportGpx = (workout: Workout) => run(({ shareGpx }) => shareGpx(workout));
export const exportCsv = (workouts: readonly Workout[]) =>
  run(({ shareCsv }) => shareCsv(workouts));
