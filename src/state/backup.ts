import { create } from 'zustand';
import { errorMessage } from '@/core/error-message';
import { showNotice } from './notice';

/** `fraction` is null unless a backup is being made. */
export const useBackup = create<{ fraction: number | null }>(() => ({ fraction: null }));

let running: AbortController | undefined;

export async function backUp({ withGpx }: { withGpx: boolean }): Promise<void> {
  if (running) return;
  const { signal } = (running = new AbortController());
  const onProgress = (fraction: number) =>
    useBackup.setState({ fraction: Math.floor(fraction * 100) / 100 });
  onProgress(0);
  try {
    await (await import('./backup-jobs')).saveBackup({ withGpx, signal, onProgress });
  } catch (error) {
    if (signal.aborted) return;
    showNotice({ message: `The backup was not made. ${errorMessage(error)}`, problem: true });
  } finally {
    running = undefined;
    useBackup.setState({ fraction: null });
  }
}

export function cancelBackup(): void {
  running?.abort();
}
