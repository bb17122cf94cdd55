import type { Position } from '../geo/position';

/** A real place on the world map, to be given invented hills and roads. */
export interface Region {
  /** The middle of its town. */
  centre: Position;
  radiusM: number;
  townAltitudeM: number;
  /** From the valleys to the highest ridges. */
  reliefM: number;
  /** Just inside the world map's coast, with the land on the left. */
  shore?: [lon: number, lat: number][];
}

// prettier-ignore
const RIVIERA: Region['shore'] = [
  [6.5, 43.22], [6.6, 43.3], [6.712, 43.37], [6.73, 43.426], [6.85, 43.44], [6.912, 43.455],
  [6.938, 43.53], [6.976, 43.551], [7.04, 43.553], [7.088, 43.573], [7.12, 43.577],
  [7.121, 43.61], [7.131, 43.641], [7.152, 43.659], [7.178, 43.664], [7.215, 43.664],
  [7.228, 43.679], [7.242, 43.688], [7.257, 43.695], [7.28, 43.696], [7.322, 43.691],
  [7.34, 43.712], [7.366, 43.727], [7.402, 43.724], [7.44, 43.751], [7.472, 43.788],
  [7.51, 43.796], [7.695, 43.795], [7.786, 43.826], [7.96, 43.857], [8.1, 43.935],
];

export const HOME = 0;

/** Nice, then the holidays: Bolzano and Boulder. */
export const REGIONS: Region[] = [
  {
    centre: { lat: 43.707, lon: 7.262 },
    radiusM: 48_000,
    townAltitudeM: 8,
    reliefM: 1250,
    shore: RIVIERA,
  },
  { centre: { lat: 46.5, lon: 11.36 }, radiusM: 24_000, townAltitudeM: 262, reliefM: 1600 },
  { centre: { lat: 40.02, lon: -105.28 }, radiusM: 24_000, townAltitudeM: 1640, reliefM: 900 },
];
