import { createMMKV } from 'react-native-mmkv';

const storage = createMMKV({ id: 'preferences' });

/** Small values that are needed before the first frame. Undefined where absent or unreadable. */
export function readSetting(key: string): unknown {
  try {
    return JSON.parse(storage.getString(key) ?? '');
  } catch {
    return undefined;
  }
}

export function writeSetting(key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value));
}
