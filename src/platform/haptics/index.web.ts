import type { Haptic } from './types';

/** Browsers offer only a coarse buzz, which is worse than nothing. */
export const haptic: (kind: Haptic) => void = () => {};
