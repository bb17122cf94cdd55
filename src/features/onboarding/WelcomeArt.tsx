import { Image, StyleSheet, View } from 'react-native';
import { DARK, SLANT, useWide } from '@/ui/theme';
import heat from '../../../assets/welcome.jpg';

/** The sample history's heat, cut off on the poster's slant. It takes whatever room is left. */
export function WelcomeArt() {
  return (
    <View aria-hidden style={styles.art}>
      <Image source={heat} resizeMode="cover" style={styles.picture} />
      <View style={[styles.cut, useWide() ? styles.cutSide : styles.cutBottom]} />
    </View>
  );
}

const styles = StyleSheet.create({
  art: { flexGrow: 1, minHeight: 140, overflow: 'hidden' },
  picture: { position: 'absolute', width: '100%', height: '100%' },
  cut: { position: 'absolute', backgroundColor: DARK.ground, borderColor: DARK.accent },
  cutBottom: {
    left: 0,
    right: 0,
    bottom: -60,
    height: 100,
    borderTopWidth: 5,
    transform: [{ skewY: '-5deg' }],
  },
  cutSide: { top: 0, bottom: 0, left: -200, width: 280, borderRightWidth: 6, ...SLANT },
});
