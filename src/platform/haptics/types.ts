/** `selection` for a changed choice; the others for how an action ended. */
export type Haptic = 'selection' | 'success' | 'error';
