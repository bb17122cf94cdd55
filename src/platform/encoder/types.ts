export interface VideoSpec {
  width: number;
  height: number;
  fps: number;
}

/** Writes an H.264 MP4 with no location metadata from what is on a stage. */
export interface VideoWriter {
  addFrame(index: number): Promise<void>;
  finish(frames: number): Promise<{ bytes: Uint8Array } | { uri: string }>;
  /** Leaves no file behind. */
  cancel(): Promise<void>;
}
