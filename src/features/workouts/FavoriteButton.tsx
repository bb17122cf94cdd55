import Heart from 'lucide-react-native/icons/heart';
import type { Workout } from '@/core/workout/workout';
import { haptic } from '@/platform/haptics';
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
      onPress={() => {
        haptic('selection');
        void editWorkout(workout, { favorite: !favorite });
      }}
    />
  );
}
