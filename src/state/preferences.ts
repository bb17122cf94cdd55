import { useMemo } from 'react';
import { create } from 'zustand';
import { createFormat, type Format } from '@/core/library/format';
import { readPreferences, type Preferences } from '@/core/library/preferences';
import { readSetting, writeSetting } from '@/platform/key-value';
import { locale } from '@/platform/locale';

const KEY = 'preferences';

export const usePreferences = create<Preferences>(() => readPreferences(readSetting(KEY)));

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
  // Onto what is stored, not onto our copy, so that another tab's changes survive.
  writeSetting(KEY, { ...readPreferences(readSetting(KEY)), ...changes });
}

/** Writes figures and dates in the user's units and locale. */
export function useFormat(): Format {
  const units = usePreferences((preferences) => preferences.units) ?? locale.units;
  return useMemo(() => createFormat(units, locale.tag), [units]);
}
