import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Sort } from '@/core/library/workout-list';
import { ChoiceList } from '@/ui/ChoiceList';
import { Sheet } from '@/ui/Sheet';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';

const NAMES: Record<Sort, string> = {
  date: 'Date',
  distance: 'Distance',
  duration: 'Duration',
  climb: 'Climb',
};

export function SortPicker({ value, onChange }: { value: Sort; onChange(sort: Sort): void }) {
  const { accent } = useColors();
  const [choosing, setChoosing] = useState(false);
  const choose = (sort: Sort) => {
    setChoosing(false);
    onChange(sort);
  };
  return (
    <>
      <Tappable
        aria-label={`Sort by: ${NAMES[value]}`}
        onPress={() => setChoosing(true)}
        style={styles.button}
      >
        <Text variant="label">{NAMES[value]}</Text>
        <ArrowDownWideNarrow size={18} color={accent} />
      </Tappable>
      {choosing && (
        <Sheet title="Sort by" onClose={() => setChoosing(false)}>
          <ChoiceList label="Sort by" names={NAMES} value={value} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.m },
});
