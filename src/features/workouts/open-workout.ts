import { router } from 'expo-router';
import type { Workout } from '@/core/workout/workout';

export function openWorkout({ id }: Workout): void {
  router.push({ pathname: '/workout', params: { id } });
}
