import { strToU8 } from 'fflate';
import * as v from 'valibot';
import type { HealthExport } from '../formats/apple-health/read-export';
import { hashBytes } from '../route/hash';
import type { Library } from './library';
import type { SourceFile } from './source-file';

const PROGRESS_KEY = 'importProgress';
const INDEX_KEY = 'importIndex';

const schema = v.object({
  files: v.number(),
  /** Every step before this one is stored. */
  next: v.number(),
  /** Earlier steps that had something to report, and so are run again. */
  again: v.array(v.number()),
  /** In the steps that are not run again. */
  workouts: v.number(),
});

/**
 * How far an import has come, stored with each batch and deleted at the end. When the same files
 * are chosen after an interruption, what is already stored is not read again.
 */
export class Checkpoint {
  /** Workouts that an earlier attempt stored and this one passes over. */
  readonly resumedWorkouts: number;
  private readonly resumedAt: number;
  private readonly again: Set<number>;
  /** The workouts of steps that finished ahead of an earlier one. */
  private readonly ahead = new Map<number, number>();
  private written = false;

  static async open(files: SourceFile[], library: Library): Promise<Checkpoint> {
    const names = files.map(({ path, size }) => `${path}:${size}`).join('\n');
    const fresh = { files: hashBytes(strToU8(names)), next: 0, again: [], workouts: 0 };
    const { success, output } = v.safeParse(schema, await library.readValue(PROGRESS_KEY));
    const checkpoint = new Checkpoint(
      success && output.files === fresh.files ? output : fresh,
      library,
    );
    checkpoint.written = success;
    return checkpoint;
  }

  private constructor(
    private readonly state: v.InferOutput<typeof schema>,
    private readonly library: Library,
  ) {
    this.resumedWorkouts = state.workouts;
    this.resumedAt = state.next;
    this.again = new Set(state.again);
  }

  isDone(step: number): boolean {
    return step < this.resumedAt && !this.again.has(step);
  }

  /** Call it when the step's workouts join the batch that `values` will be stored with. */
  finish(step: number, workouts: number, hasReport: boolean): void {
    if (step < this.state.next) return;
    if (hasReport) this.again.add(step);
    this.ahead.set(step, hasReport ? 0 : workouts);
    for (const { state, ahead } = this; ahead.has(state.next); ahead.delete(state.next++)) {
      state.workouts += ahead.get(state.next) ?? 0;
    }
  }

  values(): Record<string, unknown> {
    this.written = true;
    return { [PROGRESS_KEY]: { ...this.state, again: [...this.again] } };
  }

  async remember(path: string, read: () => Promise<HealthExport>): Promise<HealthExport> {
    const key = `${this.state.files}:${path}`;
    const stored = (await this.library.readValue(INDEX_KEY)) as {
      key: string;
      list: HealthExport;
    } | null;
    if (stored?.key === key) return stored.list;
    const list = await read();
    // With routes inline the list is as large as the history, and no quicker to keep than to read.
    if (list.workouts.every(({ locations }) => locations.length === 0)) {
      // A disk too full for this fails the first batch too, and is reported then.
      const values = { ...this.values(), [INDEX_KEY]: { key, list } };
      await this.library.commit({ values }).catch(() => {});
    }
    return list;
  }

  async clear(): Promise<void> {
    if (this.written)
      await this.library.commit({ values: { [PROGRESS_KEY]: null, [INDEX_KEY]: null } });
  }
}
