import Heart from 'lucide-react-native/icons/heart';
import type { Workout } from '@/core/workout/workout';
import { editWorkout } from '@/state/library';
import { IconButton } from '@/ui/IconButton';

export function FavoriteButton({ workout }: { workout: Workout }) {
  const { favorite } = workout;
  return (
    <IconButton
      icon={Heart}
      label="Favorite"
      role="checkbox"
      aria-checked={favorite}
      filled={favorite}
      tone={favorite ? 'accent' : 'muted'}
      onPress={() => editWorkout(workout, { favorite: !favorite })}
    />
  );
}
