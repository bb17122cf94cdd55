import type { HealthExport } from '../formats/apple-health/read-export';
import type { Entry } from '../formats/archive/entry';
import type { Content, Pause } from '../formats/content';
import { readStravaIndex } from '../formats/strava/read-index';
import type { Job } from './job';
import type { createFileFinder } from './listed-files';

type FindFile = ReturnType<typeof createFileFinder>;

export async function stravaJobs(index: Entry, content: Content, find: FindFile, pause: Pause) {
  return (await readStravaIndex(content, pause)).map((strava): Job => {
    const file = strava.file ? find(index, strava.file) : undefined;
    const source = file?.path ?? `${index.path} (${strava.when})`;
    return { source, files: file ? [file] : [], strava };
  });
}

export function healthJobs(index: Entry, { workouts }: HealthExport, find: FindFile): Job[] {
  return workouts.map((health) => {
    const files = health.routeFiles.flatMap((path) => find(index, path) ?? []);
    const when = health.start ? new Date(health.start).toISOString().slice(0, 16) : 'no date';
    return { source: `${index.path} (${when.replace('T', ' ')})`, files, health };
  });
}
