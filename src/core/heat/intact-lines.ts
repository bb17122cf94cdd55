import { decodeTrack, type TrackLine } from './track';

/** No lines for a track that is cut short, so that one damaged record costs one workout. */
export function intactLines(...args: Parameters<typeof decodeTrack>): TrackLine[] {
  try {
    return decodeTrack(...args);
  } catch (error) {
    if (error instanceof RangeError) return [];
    throw error;
  }
}
