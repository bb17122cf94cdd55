import type { KeyValuePlatform } from './types';

// A static host may serve other apps from the same origin.
const PREFIX = 'route-heatmap.';

export const readSetting: KeyValuePlatform['readSetting'] = (key) => {
  try {
    return JSON.parse(localStorage.getItem(PREFIX + key) ?? '');
  } catch {
    return undefined;
  }
};

export const writeSetting: KeyValuePlatform['writeSetting'] = (key, value) => {
  localStorage.setItem(PREFIX + key, JSON.stringify(value));
};

export const onSettingChangedElsewhere: KeyValuePlatform['onSettingChangedElsewhere'] = (
  key,
  listener,
) => {
  globalThis.addEventListener?.('storage', (event) => {
    if (event.key === PREFIX + key) listener();
  });
};
