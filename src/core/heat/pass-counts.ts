import { OUTSIDE, type Emit, type Grid } from './grid';

/** A hotter stretch of fewer samples is a crossing, not a road. */
const MIN_RUN = 5;
/** A piece runs on across this many samples that are drawn already, rather than break in two. */
const BRIDGE = 5;
/** A piece goes on while the count is this share of its step, so a road near a step is not dashed. */
const HOLD = 0.8;

/** How many workouts have passed each cell, and in which step (1, 2, 4 ... passes) it is drawn. */
export class PassCounts {
  private readonly passes: Int32Array;
  private readonly lastWorkout: Int32Array;
  /** The count at which the cell is next drawn. */
  private readonly due: Int32Array;
  private workout = 0;

  constructor(
    private readonly grid: Grid,
    private readonly options: {
      topStep: number;
      /** Whether every route is drawn whole beneath, which leaves only the hotter steps to do. */
      wholeRoutes: boolean;
      /** Whether a pass right beside a drawn one is drawn too. */
      separate: boolean;
    },
  ) {
    this.passes = new Int32Array(grid.size);
    this.lastWorkout = new Int32Array(grid.size);
    this.due = new Int32Array(grid.size).fill(options.wholeRoutes ? 2 : 1);
  }

  /** Counts the grid's samples as one workout. Returns those whose cell is due to be drawn. */
  count(): number[] {
    const { near, beside, samples } = this.grid;
    const { passes, lastWorkout, due } = this;
    const workout = (lastWorkout[OUTSIDE] = ++this.workout);
    const lifted = [];
    for (let sample = 0; sample < samples; sample++) {
      const cell = near[sample];
      const other = beside[sample];
      if (lastWorkout[cell] !== workout) {
        lastWorkout[cell] = workout;
        passes[cell]++;
      }
      if (lastWorkout[other] !== workout) {
        lastWorkout[other] = workout;
        passes[other]++;
      }
      if (passes[cell] >= due[cell]) lifted.push(sample);
    }
    return lifted;
  }

  /** Draws the piece, if any, around one of those samples, within its line's `[first, end)`. */
  lift(sample: number, first: number, end: number, emit: Emit): void {
    const { near, beside } = this.grid;
    const { passes, due, options } = this;
    const cell = near[sample];
    const reached = Math.min(options.topStep, 31 - Math.clz32(passes[cell]));

    for (let step = reached; step >= 0 && 1 << step >= due[cell]; step--) {
      const threshold = 1 << step;
      const held = Math.ceil(threshold * HOLD);
      let from = sample;
      let before = sample - 1;
      for (; before >= first && from - before <= BRIDGE && passes[near[before]] >= held; before--) {
        if (due[near[before]] <= threshold) from = before;
      }
      let last = sample;
      let after = sample + 1;
      for (; after < end && after - last <= BRIDGE && passes[near[after]] >= held; after++) {
        if (due[near[after]] <= threshold) last = after;
      }
      if (step > 0 && after - before - 1 < Math.min(MIN_RUN, end - first)) continue;

      const next = step === options.topStep ? 2 ** 30 : threshold * 2;
      for (let at = from; at <= last; at++) {
        if (due[near[at]] < next) due[near[at]] = next;
        if (!options.separate && due[beside[at]] < next) due[beside[at]] = next;
      }
      // Reach into what is drawn already, so that the two join.
      emit(Math.max(before + 0.5, from - 2), Math.min(after + 0.5, last + 3), step);
      return;
    }
  }
}
