import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** The value as it was when this screen was last in front, so that a hidden tab does no work. */
export function useWhileFocused<Value>(value: Value): Value {
  const focused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (focused && held !== value) setHeld(value);
  return focused ? value : held;
}
