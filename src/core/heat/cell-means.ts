import { OUTSIDE, type Emit, type Grid } from './grid';

/** The band of a line whose value is unknown. */
export const UNKNOWN_BAND = -4;
const UNDRAWN = -100;
/** A cell is drawn again when its mean is this many bands from the middle of the one it shows. */
const DRIFT = 0.9;
const MIN_RUN = 3;
const BRIDGE = 4;

/** The running mean of slope, elevation or pace in each cell, as a position among the bands. */
export class CellMeans {
  private readonly mean: Float32Array;
  private readonly passes: Int32Array;
  private readonly lastWorkout: Int32Array;
  private readonly shown: Float32Array;
  private workout = 0;

  constructor(
    private readonly grid: Grid,
    private readonly options: {
      /** Passes from this position up are climbs, and outweigh every descent. */
      climbsFrom: number;
      wholeRoutes: boolean;
      separate: boolean;
    },
  ) {
    this.mean = new Float32Array(grid.size).fill(UNKNOWN_BAND + 0.5);
    this.passes = new Int32Array(grid.size);
    this.lastWorkout = new Int32Array(grid.size);
    this.shown = new Float32Array(grid.size).fill(UNDRAWN);
  }

  startWorkout(): void {
    this.workout++;
  }

  /** Adds one line. `positions[i]` belongs to the samples before `ends[i]`. */
  add(ends: number[], positions: number[]): void {
    const { near, beside } = this.grid;
    const { mean, passes, lastWorkout, workout } = this;
    const { climbsFrom } = this.options;
    for (let i = 1; i < ends.length; i++) {
      const position = positions[i];
      if (Number.isNaN(position)) continue;
      const climbing = position >= climbsFrom;
      for (let half = 2 * ends[i - 1], end = 2 * ends[i]; half < end; half++) {
        const cell = half & 1 ? beside[half >> 1] : near[half >> 1];
        const before = mean[cell];
        if (before >= climbsFrom !== climbing) {
          if (!climbing) continue;
          passes[cell] = 0;
        } else if (lastWorkout[cell] === workout) continue;
        lastWorkout[cell] = workout;
        mean[cell] = before + (position - before) / ++passes[cell];
      }
    }
  }

  /** Draws those of a line's samples `[first, end)` whose cells have changed colour. */
  redraw(first: number, end: number, emit: Emit): void {
    const { near } = this.grid;
    const { mean, shown } = this;
    const drift = this.options.wholeRoutes ? -1 : DRIFT;
    let from = -1;
    let last = -1;
    let bare = false;
    const finish = () => {
      if (from < 0) return;
      if (bare || last - from + 1 >= MIN_RUN) {
        this.drawRuns(Math.max(first, from - 1), Math.min(end, last + 2), emit);
      }
      from = -1;
      bare = false;
    };
    for (let sample = first; sample < end; sample++) {
      const cell = near[sample];
      const change = mean[cell] - shown[cell];
      if ((change <= drift && change >= -drift) || cell === OUTSIDE) continue;
      if (sample - last > BRIDGE || near[sample - 1] === OUTSIDE) finish();
      if (from < 0) from = sample;
      last = sample;
      bare ||= drift < 0 || shown[cell] === UNDRAWN;
    }
    finish();
  }

  private drawRuns(first: number, end: number, emit: Emit): void {
    const { near, beside } = this.grid;
    const { mean, shown } = this;
    let from = first;
    let sum = 0;
    let known = 0;
    const band = () => (known > 0 ? Math.floor(sum / known) : UNKNOWN_BAND);
    for (let sample = first; sample < end; sample++) {
      const cell = near[sample];
      if (cell === OUTSIDE) continue;
      const own = Math.floor(mean[cell]);
      if (sample - from >= MIN_RUN && end - sample > 1 && own !== band()) {
        emit(from, sample + 0.5, band());
        from = sample;
        sum = known = 0;
      }
      if (own !== UNKNOWN_BAND) {
        sum += mean[cell];
        known++;
      }
      shown[cell] = own + 0.5;
      if (!this.options.separate) shown[beside[sample]] = Math.floor(mean[beside[sample]]) + 0.5;
    }
    emit(from, end, band());
  }
}
