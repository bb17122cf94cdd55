import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Tappable, type TappableProps } from './Tappable';
import { useColors, type Tone } from './theme';

interface Props extends TappableProps {
  icon: LucideIcon;
  /** Read out by screen readers. */
  label: string;
  tone?: Tone;
  filled?: boolean;
}

export function IconButton({ icon: Icon, label, tone = 'text', filled, style, ...props }: Props) {
  const color = useColors()[tone];
  return (
    <Tappable aria-label={label} style={[styles.centred, style]} {...props}>
      <Icon size={22} color={color} fill={filled ? color : 'none'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center', justifyContent: 'center' } });
