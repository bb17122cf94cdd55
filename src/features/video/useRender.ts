import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { errorMessage } from '@/core/error-message';
import { haptic } from '@/platform/haptics';
import { shareFile } from '@/platform/sharing';
import type { SharedFile } from '@/platform/sharing/types';
import { showNotice } from '@/state/notice';
import type { RenderContext } from './studio';

type Make = (context: RenderContext) => Promise<SharedFile>;

type State =
  | { status: 'draft' }
  | { status: 'rendering'; progress: number }
  | { status: 'failed'; error: string }
  | { status: 'done'; file: SharedFile; make: Make };

const DRAFT: State = { status: 'draft' };
const LEFT_FOREGROUND = 'Rendering stopped because the app left the foreground. Keep it open.';

export type Render = ReturnType<typeof useRender>;

/** Makes a file and opens the share sheet. `make` is memoised; null while it is not ready. */
export function useRender(make: Make | null) {
  const [state, setState] = useState<State>(DRAFT);
  const running = useRef<AbortController | null>(null);

  const stop = (next: State) => {
    running.current?.abort();
    setState(next);
  };

  const rendering = state.status === 'rendering';
  useEffect(() => {
    if (!rendering) return;
    // Not on `inactive`, which is only a banner or Control Centre passing over the app.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') stop({ status: 'failed', error: LEFT_FOREGROUND });
    });
    return () => subscription.remove();
  }, [rendering]);
  useEffect(() => () => running.current?.abort(), []);

  const start = async () => {
    if (!make) return;
    const { signal } = (running.current = new AbortController());
    const onProgress = (fraction: number) => {
      const progress = Math.floor(fraction * 100) / 100;
      setState((last) =>
        last.status === 'rendering' && last.progress < progress && !signal.aborted
          ? { ...last, progress }
          : last,
      );
    };
    setState({ status: 'rendering', progress: 0 });
    try {
      const file = await make({ signal, onProgress });
      if (signal.aborted) return;
      setState({ status: 'done', file, make });
      haptic('success');
      await share(file);
    } catch (error) {
      if (!signal.aborted) stop({ status: 'failed', error: errorMessage(error) });
    }
  };

  // A file made from other choices, such as with privacy off, must not be offered for these.
  const current = state.status === 'done' && state.make !== make ? DRAFT : state;
  return { state: current, ready: make !== null, start, cancel: () => stop(DRAFT) };
}

export async function share(file: SharedFile): Promise<void> {
  try {
    await shareFile(file);
  } catch (error) {
    showNotice({ message: `It could not be shared. ${errorMessage(error)}`, problem: true });
  }
}
