/** Uniform in [0, 1). */
export type Random = () => number;

function scramble(value: number): number {
  const a = Math.imul(value ^ (value >>> 16), 0x21f0aaad);
  const b = Math.imul(a ^ (a >>> 15), 0x735a2d97);
  return (b ^ (b >>> 15)) >>> 0;
}

/** A stream of its own for each list of keys, so that nothing depends on what was drawn before. */
export function randomFor(...keys: number[]): Random {
  let state = keys.reduce((mixed, key) => scramble(mixed + key + 1), 0);
  return () => scramble((state = (state + 0x9e3779b9) | 0)) / 2 ** 32;
}

export const between = (random: Random, low: number, high: number) => low + random() * (high - low);

export const pick = <Item>(random: Random, items: readonly Item[]) =>
  items[Math.floor(random() * items.length)];

export function pickWeighted<Key extends string>(
  random: Random,
  weights: Record<Key, number>,
): Key {
  const keys = Object.keys(weights) as Key[];
  let left = random() * keys.reduce((total, key) => total + weights[key], 0);
  return keys.find((key) => (left -= weights[key]) < 0) ?? keys[0];
}
