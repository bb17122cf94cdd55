import type { Chapter } from './chapters';
import { FRAMES } from './layout';
import { clamp, mix, ramp } from './motion';

export const DRAWN_FADE_FRAMES = 10;

const LEAST_DRAW_FRAMES = 36;
/** Bounds how many routes are being drawn at once, and so the cost of a frame. */
const FRAMES_BETWEEN_FEATURED = 10;
const CLOSING_FRAMES = 80;

export type Schedule = ReturnType<typeof scheduleOf>;

/** When each of a chapter's routes happens. Only the featured, the longest, are seen being drawn. */
export function scheduleOf(chapter: Chapter, lengths: number[], mustShow: number[]) {
  const { from, to, start, end, area } = chapter;
  const routes = to - from;
  const rest = Math.min(end === FRAMES ? CLOSING_FRAMES : 20, (end - start) * 0.4);
  const [first, last] = [start + 4, end - Math.ceil(rest)];
  const drawFrames = Math.min(
    last - first,
    Math.max(LEAST_DRAW_FRAMES, (1.5 * (last - first)) / routes),
  );
  const gap = routes > 1 ? (last - first - drawFrames) / (routes - 1) : 0;
  const startOf = (route: number) => first + (route - from) * gap;

  const longestByTurn = new Map<number, number>();
  for (const route of area.routes) {
    if (route < from || route >= to) continue;
    const turn = Math.floor(startOf(route) / FRAMES_BETWEEN_FEATURED);
    const rival = longestByTurn.get(turn);
    if (rival === undefined || lengths[route] > lengths[rival]) longestByTurn.set(turn, route);
  }
  const asked = mustShow.filter((route) => route >= from && route < to);
  const featured = [...new Set([...longestByTurn.values(), ...asked])];

  return {
    ...chapter,
    featured,
    drawFrames,
    startOf,
    /** How many routes of the whole video have been drawn to their end. */
    doneAt(frame: number) {
      const since = frame - first - drawFrames;
      if (since < 0) return from;
      return frame >= last ? to : clamp(from + 1 + Math.floor(since / gap), from, to);
    },
    /** The same for the figures, which run on evenly. */
    countAt: (frame: number) => mix(from, to, ramp(frame, first, last)),
  };
}
