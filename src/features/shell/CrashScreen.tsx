import { router, type ErrorBoundaryProps } from 'expo-router';
import { restartApp } from '@/platform/restart';
import { Button } from '@/ui/Button';
import { Problem } from './Problem';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Problem
      message="This screen could not be shown. Your workouts are still stored."
      cause={error.message}
    >
      <Button label="Try again" onPress={retry} />
      <Button kind="secondary" label="Restart the app" onPress={restartApp} />
    </Problem>
  );
}

export function NotFoundScreen() {
  return (
    <Problem message="There is nothing at this address.">
      <Button label="Go to the map" onPress={() => router.replace('/')} />
    </Problem>
  );
}
