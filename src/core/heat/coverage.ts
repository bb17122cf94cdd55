import { viewBox, type Viewport } from './camera';
import type { Box } from './track';

/** On each side of the view, as a share of its width or height. */
const MARGIN = 0.15;
const ZOOM_SLACK = 0.5;

/** The ground that a picture covers, and the zoom for which it was counted. */
export interface Coverage {
  box: Box;
  zoom: number;
}

export function coverageFor(viewport: Viewport): Coverage {
  return { box: viewBox(viewport, MARGIN), zoom: viewport.zoom };
}

export function covers({ box, zoom }: Coverage, viewport: Viewport, slack = ZOOM_SLACK): boolean {
  const [left, top, right, bottom] = viewBox(viewport);
  const turns = Math.round((box[0] + box[2] - left - right) / 2);
  return (
    Math.abs(viewport.zoom - zoom) < slack &&
    left + turns >= box[0] &&
    right + turns <= box[2] &&
    top >= box[1] &&
    bottom <= box[3]
  );
}
