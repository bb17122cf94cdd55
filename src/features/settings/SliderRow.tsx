import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider } from '@/ui/Slider';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';

export function SliderRow(props: ComponentProps<typeof Slider>) {
  return (
    <View style={[styles.row, { borderColor: useColors().rule }]}>
      <View aria-hidden style={styles.caption}>
        <Text variant="strong" style={styles.label}>
          {props.label}
        </Text>
        <Text variant="figureSmall">{props.valueText}</Text>
      </View>
      <Slider {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.m, borderBottomWidth: StyleSheet.hairlineWidth },
  caption: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.m },
  label: { flex: 1 },
});
