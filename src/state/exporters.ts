import { strToU8 } from 'fflate';
import { datedFileName } from '@/core/export/file-name';
import { workoutsCsv } from '@/core/export/workouts-csv';
import type { Workout } from '@/core/workout/workout';
import { locale } from '@/platform/locale';
import { shareFile } from '@/platform/sharing';
import { usePreferences } from './preferences';

export async function shareCsv(workouts: readonly Workout[]): Promise<void> {
  await shareFile({
    name: `${datedFileName(Date.now(), 'Workouts')}.csv`,
    mimeType: 'text/csv',
    bytes: strToU8(workoutsCsv(workouts, usePreferences.getState().units ?? locale.units)),
  });
}
