import { StyleSheet, View } from 'react-native';
import { Row, type RowProps } from './Row';
import { SLANT, useColors } from './theme';

interface Props extends Pick<RowProps, 'label' | 'detail' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which makes a larger target than the platform's own. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const colors = useColors();
  return (
    <Row {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? colors.accent : colors.rule },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.muted }]} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, marginRight: 3, ...SLANT },
  on: { alignItems: 'flex-end' },
  thumb: { width: 18, height: 20 },
});
