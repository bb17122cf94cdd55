import { errorMessage } from '../error-message';
import { entryOf } from '../formats/archive/entry';
import type { Summary } from '../workout/summary';
import { BatchWriter } from './batch-writer';
import { Checkpoint } from './checkpoint';
import { countAdded } from './count-added';
import { mergeInto, outcomeOf, type JobRunner, type Outcome } from './job';
import type { Library } from './library';
import { Planner, type PlanOptions, type Step } from './planner';
import type { ImportContext, ImportReport } from './report';
import type { SourceFile } from './source-file';

interface Options extends ImportContext, Pick<PlanOptions, 'restore'> {
  library: Library;
  /** The runner must give up its jobs, and free what it holds, when `stop` is signalled. */
  startRunner(stop: AbortSignal): JobRunner;
  /** Called for every recording read, a repeat of a stored one included. */
  onRead?(summary: Summary): void;
}

/** More than this many files that are no activity came with a folder, and were not chosen. */
const MAX_UNRELATED_LISTED = 20;
const NOTHING_FOUND = 'No FIT, GPX or TCX recording was found in it.';

/** The one pipeline from files to stored workouts. What is stored before it stops stays stored. */
export async function importFiles(files: SourceFile[], options: Options): Promise<ImportReport> {
  const { library, signal, onProgress } = options;
  const stop = new AbortController();
  let failure: string | null = null;
  const cancel = () => stop.abort();
  const fail = (error: unknown) => {
    if (!stop.signal.aborted) failure = errorMessage(error);
    stop.abort();
  };
  signal.addEventListener('abort', cancel);
  if (signal.aborted) cancel();

  const before = new Map(library.summaries());
  const checkpoint = await Checkpoint.open(files, library);
  const writer = new BatchWriter(
    library,
    () => checkpoint.values(),
    (error) => {
      failure ??= errorMessage(error);
      stop.abort();
    },
  );
  const runner = options.startRunner(stop.signal);

  const totalBytes = files.reduce((sum, { size }) => sum + size, 0) || 1;
  const progress = { workouts: 0, routes: 0, fraction: 0 };
  const advance = (weight: number) => {
    progress.fraction = Math.min(1, progress.fraction + weight / totalBytes);
    onProgress({ ...progress });
  };
  const lines = outcomeOf();
  const seen = new Map(before);
  let repeats = 0;

  function take(outcome: Outcome, step: number): Promise<void> {
    mergeInto(lines, { ...outcome, workouts: [] });
    const fresh = outcome.workouts.filter(({ summary }) => {
      options.onRead?.(summary);
      progress.workouts++;
      if (summary.route) progress.routes++;
      // An id covers a recording's whole content, so a known one can only differ in being whole.
      const known = seen.get(summary.id);
      const isFresh = !known || (known.recorded.partial && !summary.recorded.partial);
      if (isFresh) seen.set(summary.id, summary);
      else repeats++;
      return isFresh;
    });
    const hasReport = outcome.skipped.length + outcome.partial.length > 0;
    checkpoint.finish(step, outcome.workouts.length, hasReport);
    return writer.add(fresh);
  }

  const planner = new Planner({
    machine: runner.machine,
    onIndexRead: advance,
    remember: (path, read) => checkpoint.remember(path, read),
    restore: options.restore,
  });

  async function outcomeFor(step: Step): Promise<Outcome> {
    if ('outcome' in step) return step.outcome;
    const outcome = await runner.run(step.job);
    if (!outcome.needsPlanning) return outcome;
    for await (const inner of planner.plan(step.job.files, 0, step.job.depth)) {
      mergeInto(outcome, await outcomeFor(inner));
    }
    return outcome;
  }

  async function perform(step: Step, number: number): Promise<void> {
    if (!checkpoint.isDone(number)) {
      await take(await outcomeFor(step), number);
    }
    advance(step.weight);
  }

  const running = new Set<Promise<unknown>>();
  try {
    advance(0);
    let number = 0;
    for await (const step of planner.plan(files.map(entryOf))) {
      await runner.machine.pause();
      const task: Promise<unknown> = perform(step, number++)
        .catch(fail)
        .then(() => running.delete(task));
      running.add(task);
      if (running.size >= runner.capacity) await Promise.race(running);
    }
  } catch (error) {
    fail(error);
  }
  await Promise.all(running);
  await writer.flush();
  const finished = !stop.signal.aborted;
  // A checkpoint left behind only makes the next import of the same files quicker.
  if (finished) await checkpoint.clear().catch(() => {});
  stop.abort();
  signal.removeEventListener('abort', cancel);

  const added = countAdded(before, writer.stored);
  const duplicates = writer.stored.length - added + repeats + checkpoint.resumedWorkouts;
  const { partial, unrelated } = lines;
  const skipped = lines.skipped.concat(unrelated.length > MAX_UNRELATED_LISTED ? [] : unrelated);
  if (finished && added + duplicates + skipped.length === 0 && files.length > 0) {
    const source = files.length === 1 ? files[0].path : `${files.length} files`;
    skipped.push({ source, reason: NOTHING_FOUND });
  }
  return { added, duplicates, skipped, partial, cancelled: !finished && failure === null, failure };
}
