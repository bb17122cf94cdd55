export const FPS = 30;
export const FRAMES = 15 * FPS;

export type VideoFormat = 'story' | 'post';

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Where things go, in the pixels of a picture 1080 wide. Nothing is painted outside its box. */
export interface Layout {
  width: number;
  height: number;
  tag: Rect;
  title: Rect;
  /** The first is for the distance. */
  figures: Rect[];
  legend: Rect;
  credit: Rect;
  /** What the camera frames. */
  stage: Rect;
  polaroids: Rect;
  /** The map fades to ink between these heights, the first being the dark one. */
  shades: [dark: number, clear: number][];
  shadeOpacity: number;
}

const WIDTH = 1080;
const LEFT = 64;
/** Up to the edge of the safe area, less what italics overhang. */
const TEXT_WIDTH = 840;

/** Clear of the buttons and captions that social apps lay over a video. */
export function safeArea({ width, height }: { width: number; height: number }): Rect {
  return { x: 0, y: height * 0.14, width: width * 0.85, height: height * 0.66 };
}

const row = (y: number, height: number, width = TEXT_WIDTH): Rect => ({
  x: LEFT,
  y,
  width,
  height,
});

function columns({ x, y, width, height }: Rect, shares: number[]): Rect[] {
  const gap = 28;
  const unit = (width + gap) / shares.reduce((sum, share) => sum + share);
  let left = x;
  return shares.map((share) => {
    const column = { x: left, y, width: share * unit - gap, height };
    left += share * unit;
    return column;
  });
}

export const LAYOUTS: Record<VideoFormat | 'poster', Layout> = {
  story: {
    width: WIDTH,
    height: 1920,
    tag: row(280, 48),
    title: row(340, 104),
    legend: row(452, 24),
    figures: [row(1236, 172), ...columns(row(1416, 90), [1.1, 1, 1])],
    credit: row(1512, 20),
    stage: { x: 70, y: 510, width: 940, height: 720 },
    polaroids: { x: 24, y: 484, width: 890, height: 748 },
    shades: [
      [250, 620],
      [1500, 1150],
    ],
    shadeOpacity: 0.66,
  },
  post: {
    width: WIDTH,
    height: 1350,
    tag: row(194, 44),
    title: row(246, 88),
    figures: columns(row(352, 84), [1, 1, 1, 1]),
    legend: row(444, 22, 420),
    credit: { x: 504, y: 446, width: 400, height: 18 },
    stage: { x: 70, y: 500, width: 940, height: 740 },
    polaroids: { x: 24, y: 474, width: 890, height: 602 },
    shades: [[300, 600]],
    shadeOpacity: 0.75,
  },
  poster: {
    width: WIDTH,
    height: 1440,
    tag: row(1116, 36, 560),
    legend: { x: 696, y: 1125, width: 320, height: 18 },
    title: row(1160, 112, 952),
    figures: columns(row(1288, 84, 952), [1, 1, 1, 1]),
    credit: row(1398, 14, 952),
    stage: { x: 0, y: 0, width: WIDTH, height: 1100 },
    polaroids: row(0, 0),
    shades: [[1170, 980]],
    shadeOpacity: 1,
  },
};

export function centreOf({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export interface Point {
  x: number;
  y: number;
}
