import type { Line } from './lines';
import type { Box } from './track';

/** Stands for every place outside the grid. Nothing is ever counted in it. */
export const OUTSIDE = 0;

// Steps along an edge are whole numbers, which an engine without a JIT adds without allocating.
const FRACTION_BITS = 12;
const CELL = 1 << FRACTION_BITS;
const HALF_CELL = CELL / 2;

/**
 * Square cells over a box, and the samples of one workout's lines on them, about one per cell.
 *
 * A sample covers the two cells that the line runs between. With one cell, a road along a cell's
 * edge would have its passes split between two, and look half as used.
 */
export class Grid {
  readonly size: number;
  /** Each sample's nearest cell, and the next nearest across the line. */
  near = new Int32Array(4096);
  beside = new Int32Array(4096);
  samples = 0;
  private readonly columns: number;
  private readonly rows: number;

  constructor(
    private readonly box: Box,
    private readonly cellsPerWorld: number,
  ) {
    // A border of one cell takes the brush's other half.
    this.columns = Math.ceil((box[2] - box[0]) * cellsPerWorld) + 2;
    this.rows = Math.ceil((box[3] - box[1]) * cellsPerWorld) + 2;
    this.size = this.columns * this.rows;
  }

  /** Adds a line's samples, and returns how many there are in all at each of its vertices. */
  trace({ x, y }: Line): number[] {
    const { columns } = this;
    const scale = this.cellsPerWorld * CELL;
    const left = this.box[0] - 1 / this.cellsPerWorld;
    const top = this.box[1] - 1 / this.cellsPerWorld;
    const right = (columns - 1) * CELL;
    const bottom = (this.rows - 1) * CELL;
    let { near, beside, samples } = this;
    const ends = [samples];
    let toX = (x[0] - left) * scale;
    let toY = (y[0] - top) * scale;
    let toInside = toX >= CELL && toX < right && toY >= CELL && toY < bottom;

    for (let i = 1; i < x.length; i++) {
      const fromX = toX;
      const fromY = toY;
      const fromInside = toInside;
      toX = (x[i] - left) * scale;
      toY = (y[i] - top) * scale;
      toInside = toX >= CELL && toX < right && toY >= CELL && toY < bottom;
      const dx = toX - fromX;
      const dy = toY - fromY;
      const width = dx < 0 ? -dx : dx;
      const height = dy < 0 ? -dy : dy;
      const steep = height > width;
      const inside = fromInside && toInside;
      const missesGrid =
        !inside &&
        ((fromX < CELL && toX < CELL) ||
          (fromX >= right && toX >= right) ||
          (fromY < CELL && toY < CELL) ||
          (fromY >= bottom && toY >= bottom));
      const count = missesGrid ? 1 : ((steep ? height : width) >> FRACTION_BITS) + 1;
      const end = samples + count;
      if (end > near.length) ({ near, beside } = this.grow(end));

      if (missesGrid) {
        near[samples] = beside[samples] = OUTSIDE;
      } else {
        const stepX = (dx / count) | 0;
        const stepY = (dy / count) | 0;
        let atX = (fromX | 0) + (stepX >> 1);
        let atY = (fromY | 0) + (stepY >> 1);
        for (let sample = samples; sample < end; sample++, atX += stepX, atY += stepY) {
          if (inside || (atX >= CELL && atX < right && atY >= CELL && atY < bottom)) {
            const cell = (atY >> FRACTION_BITS) * columns + (atX >> FRACTION_BITS);
            near[sample] = cell;
            if (steep) beside[sample] = atX & HALF_CELL ? cell + 1 : cell - 1;
            else beside[sample] = atY & HALF_CELL ? cell + columns : cell - columns;
          } else {
            near[sample] = beside[sample] = OUTSIDE;
          }
        }
      }
      ends[i] = samples = end;
    }
    this.samples = samples;
    return ends;
  }

  private grow(least: number): this {
    for (const column of ['near', 'beside'] as const) {
      const larger = new Int32Array(least * 2);
      larger.set(this[column]);
      this[column] = larger;
    }
    return this;
  }
}

/** The fractional vertex index at which a sample begins, given what `trace` returned. */
export function vertexAt(ends: number[], sample: number): number {
  let [low, high] = [0, ends.length - 1];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (ends[middle] <= sample) low = middle;
    else high = middle;
  }
  return low + Math.max(0, Math.min(1, (sample - ends[low]) / (ends[high] - ends[low])));
}

/** Samples `[from, to)` of one line are to be drawn in this step or band. */
export type Emit = (from: number, to: number, level: number) => void;
