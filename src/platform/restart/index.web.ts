// At the map, since the address that is open may be the one that fails.
export function restartApp(): void {
  window.location.assign(`${process.env.EXPO_BASE_URL ?? ''}/`);
}
