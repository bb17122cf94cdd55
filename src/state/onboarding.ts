import { useEffect } from 'react';
import { useLibrary } from './library';
import { setPreferences, usePreferences } from './preferences';

/** The welcome screen stands until there is something to show, or the user skips it. */
export function isWelcoming(): boolean {
  return !usePreferences.getState().onboarded && useLibrary.getState().workouts.length === 0;
}

export function useWelcoming(): boolean {
  usePreferences((preferences) => preferences.onboarded);
  const origin = useLibrary((library) => library.workouts[0]?.recorded.origin);

  // The sample does not count, so that removing it leads back to the welcome screen.
  useEffect(() => {
    if (origin !== undefined && origin !== 'sample') setPreferences({ onboarded: true });
  }, [origin]);

  return isWelcoming();
}
