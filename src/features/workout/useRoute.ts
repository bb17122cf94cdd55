import { useEffect, useEffectEvent, useState } from 'react';
import { errorMessage } from '@/core/error-message';
import type { MeasuredRoute } from '@/core/route/measured-route';
import type { Workout } from '@/core/workout/workout';
import { loadRoute } from '@/state/library';

interface Loaded {
  route: MeasuredRoute | null;
  failure: string | null;
}

/** Reads the route again when its figures change, and keeps the old one meanwhile. */
export function useRoute(workout: Workout): Loaded {
  const [loaded, setLoaded] = useState<Loaded>({ route: null, failure: null });
  const load = useEffectEvent(() => loadRoute(workout));
  useEffect(() => {
    let current = true;
    load().then(
      (route) => current && setLoaded({ route, failure: null }),
      (error) => current && setLoaded({ route: null, failure: errorMessage(error) }),
    );
    return () => {
      current = false;
    };
  }, [workout.route]);
  return loaded;
}
