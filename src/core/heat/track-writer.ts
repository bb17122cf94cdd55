import type { MeasuredRoute } from '../route/measured-route';
import type { Path } from './rank-points';
import {
  EDGE_BYTES,
  HEADER_BYTES,
  CHUNK_BYTES,
  CHUNK_EDGES,
  SLOPE_STEPS_PER_PCT,
  SPEED_STEPS_PER_ROOT,
  UNKNOWN_ALTITUDE,
  UNKNOWN_SLOPE,
} from './track';

const MAX_EDGE_UNITS = 127;

/** Writes the format of `track.ts`. `source` gives the route's index of each point of the path. */
export class TrackWriter {
  private bytes = new Uint8Array(4096);
  private view = new DataView(this.bytes.buffer);
  private size = HEADER_BYTES;
  private x = 0;
  private y = 0;
  private chunk = { at: 0, edges: 0, x: 0, y: 0, left: 0, top: 0, right: 0, bottom: 0 };
  private lowest = Infinity;
  private altitudeStepM: number;

  constructor(
    private route: MeasuredRoute,
    private path: Path,
    private source: Int32Array,
  ) {
    let highest = -Infinity;
    for (let i = 0; i < source.length; i++) {
      const altitude = route.altitudeM[source[i]];
      if (altitude < this.lowest) this.lowest = altitude;
      if (altitude > highest) highest = altitude;
    }
    this.altitudeStepM = Math.max(1, highest - this.lowest) / (UNKNOWN_ALTITUDE - 1);
    this.view.setFloat32(0, this.lowest, true);
    this.view.setFloat32(4, this.altitudeStepM, true);
  }

  line(points: number[], units: number): void {
    const { path, source } = this;
    let from = points[0];
    this.startChunk(Math.round(path.x[from] * units), Math.round(path.y[from] * units), false);
    for (let p = 1; p < points.length; p++) {
      const to = points[p];
      const dx = Math.round(path.x[to] * units) - this.x;
      const dy = Math.round(path.y[to] * units) - this.y;
      if (dx === 0 && dy === 0 && (this.chunk.edges > 0 || p < points.length - 1)) continue;
      const parts = Math.ceil(Math.max(Math.abs(dx), Math.abs(dy), 1) / MAX_EDGE_UNITS);
      for (let part = 0; part < parts; part++) {
        const start = part / parts;
        const end = (part + 1) / parts;
        const edge = this.addEdge(
          Math.round(dx * end) - Math.round(dx * start),
          Math.round(dy * end) - Math.round(dy * start),
        );
        this.measure(
          edge,
          source[from + Math.floor((to - from) * start)],
          source[from + Math.ceil((to - from) * end)],
        );
      }
      from = to;
    }
    this.endChunk();
  }

  endRank(rank: number): void {
    this.view.setUint32(8 + 4 * rank, this.size, true);
  }

  finish(): Uint8Array {
    return this.bytes.slice(0, this.size);
  }

  private startChunk(x: number, y: number, continues: boolean): void {
    const at = this.reserve(CHUNK_BYTES);
    this.view.setInt32(at, (this.x = x), true);
    this.view.setInt32(at + 4, (this.y = y), true);
    this.bytes[at + 9] = Number(continues);
    this.chunk = { at, edges: 0, x, y, left: x, top: y, right: x, bottom: y };
  }

  private endChunk(): void {
    const { at, edges, x, y, left, top, right, bottom } = this.chunk;
    this.bytes[at + 8] = edges;
    this.bytes[at + 10] = Math.ceil((x - left) / CHUNK_EDGES);
    this.bytes[at + 11] = Math.ceil((y - top) / CHUNK_EDGES);
    this.bytes[at + 12] = Math.ceil((right - x) / CHUNK_EDGES);
    this.bytes[at + 13] = Math.ceil((bottom - y) / CHUNK_EDGES);
  }

  private addEdge(dx: number, dy: number): number {
    if (this.chunk.edges === CHUNK_EDGES) {
      this.endChunk();
      this.startChunk(this.x, this.y, true);
    }
    const { chunk } = this;
    const at = this.reserve(EDGE_BYTES);
    this.bytes[at] = dx;
    this.bytes[at + 1] = dy;
    const x = (this.x += dx);
    const y = (this.y += dy);
    if (x < chunk.left) chunk.left = x;
    if (x > chunk.right) chunk.right = x;
    if (y < chunk.top) chunk.top = y;
    if (y > chunk.bottom) chunk.bottom = y;
    chunk.edges++;
    return at;
  }

  /** An edge's values are the mean of three of the route's points, spread along it. */
  private measure(edge: number, from: number, to: number): void {
    const { slopePct, altitudeM, speedMps } = this.route;
    const early = from + Math.round((to - from) / 6);
    const middle = (from + to) >> 1;
    const late = to - (early - from);
    const slope = (slopePct[early] + slopePct[middle] + slopePct[late]) / 3;
    const altitude = (altitudeM[early] + altitudeM[middle] + altitudeM[late]) / 3;
    const speed = (speedMps[early] + speedMps[middle] + speedMps[late]) / 3;
    const altitudeSteps = Math.round((altitude - this.lowest) / this.altitudeStepM);
    this.bytes[edge + 2] = Number.isNaN(slope)
      ? UNKNOWN_SLOPE
      : Math.round(slope * SLOPE_STEPS_PER_PCT);
    this.bytes[edge + 3] = Number.isFinite(altitudeSteps)
      ? Math.max(0, Math.min(UNKNOWN_ALTITUDE - 1, altitudeSteps))
      : UNKNOWN_ALTITUDE;
    this.bytes[edge + 4] = Math.min(255, Math.round(Math.sqrt(speed) * SPEED_STEPS_PER_ROOT));
  }

  private reserve(length: number): number {
    if (this.size + length > this.bytes.length) {
      const larger = new Uint8Array(this.bytes.length * 2);
      larger.set(this.bytes);
      this.bytes = larger;
      this.view = new DataView(larger.buffer);
    }
    this.size += length;
    return this.size - length;
  }
}
