export interface Offline {
  /** Keeps a copy of the app for use without its server, and says when a newer one is ready. */
  keepAvailable(onUpdate: (switchToIt: () => void) => void): void;
}
