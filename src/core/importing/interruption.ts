import { errorMessage } from '../error-message';
import type { Pause } from '../formats/content';
import { Refusal } from '../formats/refusal';

/** Ends the whole import, where any other error costs one file. */
export class Interruption extends Error {}

/** Turns whatever went wrong with one file into its line in the report. */
export function refusalFor(error: unknown): Refusal {
  if (error instanceof Interruption) throw error;
  if (error instanceof Refusal) return error;
  return new Refusal(`The file could not be read (${errorMessage(error)}). Try it again.`);
}

/** Gives way to the screen after each `sliceMs` of work, and stops the work when `signal` says so. */
export function createPause(
  signal: AbortSignal,
  yieldToUi: () => Promise<void>,
  sliceMs: number,
): Pause {
  let sliceEnd = performance.now() + sliceMs;
  return async () => {
    if (performance.now() > sliceEnd) {
      await yieldToUi();
      sliceEnd = performance.now() + sliceMs;
    }
    if (signal.aborted) throw new Interruption('The import was cancelled.');
  };
}
