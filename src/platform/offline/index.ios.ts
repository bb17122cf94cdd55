import type { Offline } from './types';

// An installed app is whole, and the App Store updates it.
export const offline: Offline = { keepAvailable() {} };
