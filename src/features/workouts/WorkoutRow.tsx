import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { quantityText, SPORT_NAMES } from '@/core/library/format';
import { workoutTitle } from '@/core/library/workout-title';
import type { Workout } from '@/core/workout/workout';
import { useFormat } from '@/state/preferences';
import { Figure } from '@/ui/Figure';
import { SPORT_ICONS } from '@/ui/sport-icons';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';
import { FavoriteButton } from './FavoriteButton';
import { openWorkout } from './open-workout';
import { RouteThumbnail } from './RouteThumbnail';

interface Props {
  workout: Workout;
  /** Runs before the workout opens, so that a sheet can close. */
  onOpen?(): void;
  /** The figure that is set large. */
  lead?: 'distance' | 'duration' | 'climb';
}

export const WorkoutRow = memo(function WorkoutRow({ workout, onOpen, lead = 'distance' }: Props) {
  const colors = useColors();
  const format = useFormat();
  const Icon = SPORT_ICONS[workout.type];
  const title = workoutTitle(workout);
  const date = format.date(workout.start);
  const distance = format.distance(workout.distanceM);
  const duration = format.duration(workout.durationS);
  const [large, small] = {
    distance: [distance, duration],
    duration: [duration, distance],
    climb: [format.height(workout.elevGainM), distance],
  }[lead];
  const spoken = [title, SPORT_NAMES[workout.type], date, quantityText(large), quantityText(small)];
  const open = () => {
    onOpen?.();
    openWorkout(workout);
  };

  return (
    <View testID="workout-row" style={[styles.row, { borderColor: colors.rule }]}>
      <Tappable aria-label={spoken.join(', ')} onPress={open} style={styles.summary}>
        <RouteThumbnail workout={workout} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {title}
          </Text>
          <View style={styles.when}>
            <Icon size={14} color={colors.muted} />
            <Text variant="caption" tone="muted" style={styles.words}>
              {date}
            </Text>
          </View>
        </View>
        <View style={styles.figures}>
          <Figure variant="figureSmall" quantity={large} />
          <Text variant="caption" tone="muted">
            {quantityText(small)}
          </Text>
        </View>
      </Tappable>
      <View style={styles.heart}>
        <FavoriteButton workout={workout} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.s,
  },
  // The icon ends with the rule; its larger target reaches into the margin.
  heart: { flexDirection: 'row', marginRight: -SPACE.s },
  words: { flex: 1 },
  when: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  figures: { alignItems: 'flex-end' },
});
