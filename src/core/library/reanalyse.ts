import { prepareInSteps } from '../analysis/prepare-workout';
import { decodeRoute } from '../route/codec';
import { measureRoute } from '../route/measure-route';
import { allocatePoints } from '../route/points';
import { finishSteps } from '../time-slices';
import type { Sport } from '../workout/sport';
import type { PreparedWorkout, Summary } from '../workout/summary';

/** What cannot be worked out again from a route. */
export type Facts = Pick<Summary, 'id' | 'importedAt' | 'recorded'>;

export const storedPoints = (route: Uint8Array | null) =>
  route ? decodeRoute(route) : allocatePoints(0);

export function measureStoredRoute(route: Uint8Array | null, sport: Sport) {
  if (!route) throw new Error('The stored route is missing.');
  return measureRoute(decodeRoute(route), sport);
}

/** Makes a stored recording's summary and track anew, awaiting `pause` between the stages. */
export async function reanalyse(
  { id, importedAt, recorded }: Facts,
  route: Uint8Array | null,
  type: Sport | undefined,
  pause: () => Promise<void>,
): Promise<PreparedWorkout> {
  const steps = prepareInSteps(
    { ...recorded, points: storedPoints(route) },
    { id, importedAt, type },
  );
  const { summary, ...rest } = await finishSteps(steps, pause);
  // The same facts object, which is how a commit knows that they are still the stored ones.
  return { ...rest, summary: { ...summary, recorded } };
}
