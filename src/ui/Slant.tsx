import { StyleSheet, View } from 'react-native';
import { SLANT, SPACE } from './theme';

/** The leaning block behind a button or a chosen option. */
export function Slant({ color, inset = 0 }: { color: string; inset?: number }) {
  return <View style={[styles.block, { backgroundColor: color, top: inset, bottom: inset }]} />;
}

const styles = StyleSheet.create({
  block: { position: 'absolute', left: SPACE.xs, right: SPACE.xs, zIndex: -1, ...SLANT },
});
