import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { TYPE, useColors, type Tone } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({ variant = 'body', tone = 'text', style, ...props }: Props) {
  const color = useColors()[tone];
  return (
    <NativeText
      // As in iOS's own styles, type that is already large grows less.
      maxFontSizeMultiplier={TYPE[variant].fontSize > 20 ? 1.4 : 2}
      style={[TYPE[variant], TABULAR, { color }, style]}
      {...props}
    />
  );
}
