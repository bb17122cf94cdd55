import { router } from 'expo-router';
import { useMemo } from 'react';
import { useAccess } from '@/state/entitlement';
import { useFilteredWorkouts } from '@/state/filters';
import { useFormat } from '@/state/preferences';
import { Banner } from '@/ui/Banner';

/** Shown while the free tier leaves routes off the map. */
export function FreeLimitBanner() {
  const { routeLimit } = useAccess();
  const workouts = useFilteredWorkouts();
  const routes = useMemo(() => workouts.filter(({ route }) => route).length, [workouts]);
  const format = useFormat();
  if (routeLimit === null || routes <= routeLimit) return null;
  return (
    <Banner
      message={`Showing your latest ${routeLimit} of ${format.count(routes)} routes`}
      action={{ label: 'See all', run: () => router.push('/paywall') }}
    />
  );
}
