import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Row } from './Row';
import { useColors } from './theme';

interface Props<Value extends string> {
  label: string;
  names: Record<Value, string>;
  value: Value;
  onChoose(value: Value): void;
}

/** One choice among a few, as the rows of a sheet. */
export function ChoiceList<Value extends string>({ label, names, value, onChoose }: Props<Value>) {
  const { accent } = useColors();
  return (
    <View role="radiogroup" aria-label={label}>
      {(Object.keys(names) as Value[]).map((option) => (
        <Row
          key={option}
          role="radio"
          aria-checked={option === value}
          label={names[option]}
          onPress={() => onChoose(option)}
        >
          {option === value && <Check size={20} color={accent} />}
        </Row>
      ))}
    </View>
  );
}
