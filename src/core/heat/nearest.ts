import type { Line } from './lines';

export interface Nearest {
  x: number;
  y: number;
  distance: number;
}

/** The point of these lines that is closest to `x`, `y`. Infinitely far where there are none. */
export function nearestPoint(lines: Line[], x: number, y: number): Nearest {
  let nearest = { x, y, distance: Infinity };
  for (const line of lines) {
    for (let i = 1; i < line.x.length; i++) {
      const fromX = line.x[i - 1] - x;
      const fromY = line.y[i - 1] - y;
      const dx = line.x[i] - line.x[i - 1];
      const dy = line.y[i] - line.y[i - 1];
      const along = Math.max(0, Math.min(1, -(fromX * dx + fromY * dy) / (dx * dx + dy * dy) || 0));
      const offX = fromX + along * dx;
      const offY = fromY + along * dy;
      const distance = Math.sqrt(offX * offX + offY * offY);
      if (distance < nearest.distance) nearest = { x: x + offX, y: y + offY, distance };
    }
  }
  return nearest;
}
