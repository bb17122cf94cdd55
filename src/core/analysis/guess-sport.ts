import { LINK, speedBetween, type Fixes } from '../route/fixes';
import { indexAt } from '../route/series';
import type { Sport } from '../workout/sport';

const STRETCH_MS = 20_000;
const MOVING_MPS = 0.4;

/** Null for speeds that need an engine. `fastMps` is what the fastest tenth of the time reaches. */
export function sportOfSpeeds(usualMps: number, fastMps = usualMps): Sport | null {
  if (usualMps > 14 || fastMps > 19) return null;
  if (usualMps > 4.7 || fastMps > 5.8) return 'cycling';
  return usualMps > 2 ? 'running' : 'walking';
}

export function guessSport(fixes: Fixes): Sport | null {
  const time = fixes.time.subarray(0, fixes.length);
  const link = fixes.link.subarray(0, fixes.length);
  const speeds: number[] = [];
  for (let from = 0, to; from < fixes.length - 1; from = to) {
    to = indexAt(time, time[from] + STRETCH_MS);
    const mps = speedBetween(fixes, from, to);
    if (mps > MOVING_MPS && !link.subarray(from + 1, to + 1).includes(LINK.broken))
      speeds.push(mps);
  }
  speeds.sort((a, b) => a - b);
  const quantile = (share: number) => speeds[Math.floor(share * speeds.length)] ?? 0;
  return sportOfSpeeds(quantile(0.5), quantile(0.9));
}
