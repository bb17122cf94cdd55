import { getRandomValues } from 'expo-crypto';
import { useEffect, useMemo, useState } from 'react';
import type { Position } from '@/core/geo/position';
import {
  createPrivacy,
  PRIVACY_KEY,
  readPrivacy,
  withAutomaticZones,
  withZoneAt,
  withZoneRemoved,
  type Privacy,
  type Zone,
} from '@/core/privacy/zones';
import { save, useLibrary } from './library';

const random = () => getRandomValues(new Uint32Array(1))[0] / 2 ** 32;

function update(change: (privacy: Privacy) => Privacy): Promise<boolean> {
  const next = (stored: unknown) =>
    change(readPrivacy(stored) ?? createPrivacy(random, Date.now()));
  return save({ updateValues: { [PRIVACY_KEY]: next } });
}

/**
 * `privacy` is null until every zone that the library needs is stored, so that nothing is ever
 * shown with a zone missing, or with a circle that would be different next time.
 */
export function usePrivacy(enabled = true): { privacy: Privacy | null; unsaved: boolean } {
  const workouts = useLibrary((library) => (library.status === 'ready' ? library.workouts : null));
  const stored = useLibrary((library) => library.values[PRIVACY_KEY]);
  const [unsaved, setUnsaved] = useState(false);

  const privacy = useMemo(() => {
    const read = enabled ? readPrivacy(stored) : null;
    return read && workouts && withAutomaticZones(read, workouts, random) === read ? read : null;
  }, [enabled, stored, workouts]);

  useEffect(() => {
    if (!enabled || !workouts || privacy) return;
    void update((current) => withAutomaticZones(current, workouts, random)).then((saved) =>
      setUnsaved(!saved),
    );
  }, [enabled, workouts, privacy]);

  return { privacy, unsaved: unsaved && !privacy };
}

export function addZone(place: Position): Promise<boolean> {
  return update((privacy) => withZoneAt(privacy, place, random));
}

export function setZoneRemoved(zone: Zone, removed: boolean): Promise<boolean> {
  return update((privacy) => withZoneRemoved(privacy, zone, removed));
}
