import { sliceLine } from '../privacy/clip';
import type { Sport } from '../workout/sport';
import { pointsPerWorld } from './camera';
import { CellMeans } from './cell-means';
import { bandColors, bandPosition, NEUTRAL_COLOR, scaleRange, type ColorScale } from './colors';
import { Grid, vertexAt } from './grid';
import type { Line } from './lines';
import { PassCounts } from './pass-counts';
import { heatSteps, type Stroke } from './steps';
import type { Box, TrackLine } from './track';

/** With no more routes than this, each is drawn whole. */
export const WHOLE_ROUTES = 50;
const MIN_CELL_POINTS = 2;
/** From here a road's passes lie several points apart, and each is worth seeing. */
const SEPARATE_ZOOM = 15;

/** Drawn in order of `layer`, and within a layer in the order they came. */
export interface Piece extends Line, Stroke {
  layer: number;
}

export interface HeatOptions {
  box: Box;
  zoom: number;
  lineWidth: number;
  scale: ColorScale;
  /** How many routes the history has, in the box or not. */
  routes: number;
}

/** Takes workouts in date order, and gives back only the pieces of each that change the picture. */
export class HeatCounter {
  private readonly grid: Grid;
  private readonly cells: PassCounts | CellMeans;
  private readonly strokes: Stroke[];
  private readonly wholeRoutes: boolean;

  constructor(private readonly options: HeatOptions) {
    const { box, zoom, lineWidth, scale, routes } = options;
    const grid = new Grid(box, pointsPerWorld(zoom) / Math.max(MIN_CELL_POINTS, lineWidth));
    const shared = { wholeRoutes: routes <= WHOLE_ROUTES, separate: zoom >= SEPARATE_ZOOM };
    this.grid = grid;
    this.wholeRoutes = shared.wholeRoutes;
    if (scale.mode === 'plain') {
      this.strokes = heatSteps(routes, scale.palette, lineWidth);
      this.cells = new PassCounts(grid, { ...shared, topStep: this.strokes.length - 1 });
    } else {
      const climbsFrom = scale.mode === 'slope' ? bandPosition(scaleRange(scale, 'cycling'), 0) : 0;
      this.strokes = bandColors(scale).map((color) => ({ color, width: lineWidth }));
      this.cells = new CellMeans(grid, { ...shared, climbsFrom });
    }
  }

  add(lines: TrackLine[], sport: Sport): Piece[] {
    const plain = this.cells instanceof PassCounts;
    const pieces = plain && this.wholeRoutes ? lines.map((line) => this.piece(line, 0)) : [];
    // All of a workout is counted before any is drawn, so a hill's way down shows as its way up.
    this.trace(lines, sport).forEach((ends, index) => {
      this.cells.redraw(ends[0], ends[ends.length - 1], (from, to, level) => {
        const part = sliceLine(lines[index], vertexAt(ends, from), vertexAt(ends, to));
        pieces.push(this.piece(part, level));
      });
    });
    return pieces;
  }

  private trace(lines: TrackLine[], sport: Sport): number[][] {
    const { grid, cells } = this;
    grid.samples = 0;
    if (cells instanceof PassCounts) {
      const walk = cells.startWorkout();
      return lines.map((line) => grid.trace(line, walk));
    }
    const range = scaleRange(this.options.scale, sport);
    cells.startWorkout();
    return lines.map((line) =>
      grid.trace(
        line,
        cells.walkWith((edge) => bandPosition(range, line.value[edge])),
      ),
    );
  }

  private piece(line: Line, level: number): Piece {
    const { lineWidth, scale } = this.options;
    const { color, width } = this.strokes[level] ?? { color: NEUTRAL_COLOR, width: lineWidth };
    const { x, y } = this.atLeastADot(line);
    return { x, y, color, width, layer: scale.mode === 'plain' ? level : 0 };
  }

  /** Seen from far away a whole workout is smaller than a point, and would not be drawn at all. */
  private atLeastADot(line: Line): Line {
    const { x, y } = line;
    const reach = 0.75 / pointsPerWorld(this.options.zoom);
    for (let i = x.length - 1; i > 0; i--) {
      if (Math.abs(x[i] - x[0]) > reach || Math.abs(y[i] - y[0]) > reach) return line;
    }
    return { x: [x[0] - reach, x[0] + reach], y: [y[0], y[0]] };
  }
}
