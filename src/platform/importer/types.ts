import type { JobRunner } from '@/core/importing/job';

/** The runner gives up its jobs and frees what it holds when `stop` is signalled. */
export type StartRunner = (stop: AbortSignal) => JobRunner;
