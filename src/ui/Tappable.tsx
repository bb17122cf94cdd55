import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { TAP_TARGET } from './theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TAP_TARGET, minWidth: TAP_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
