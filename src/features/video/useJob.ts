import { useEffect, useMemo, useState } from 'react';
import { errorMessage } from '@/core/error-message';

export interface Job<Value> {
  /** Undefined until the current task has finished: an earlier task's value is never shown. */
  value?: Value;
  error?: string;
  retry(): void;
}

/** Runs a memoised task, and aborts its signal when another replaces it. Null waits. */
export function useJob<Value>(task: ((signal: AbortSignal) => Promise<Value>) | null): Job<Value> {
  const [attempt, setAttempt] = useState(0);
  const run = useMemo(() => ({ task, attempt }), [task, attempt]);
  const [outcome, setOutcome] = useState<{ run: unknown; value?: Value; error?: string }>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    run.task?.(signal).then(
      (value) => signal.aborted || setOutcome({ run, value }),
      (error) => signal.aborted || setOutcome({ run, error: errorMessage(error) }),
    );
    return () => controller.abort();
  }, [run]);

  const { value, error } = outcome?.run === run ? outcome : ({} as Partial<Job<Value>>);
  return { value, error, retry: () => setAttempt(attempt + 1) };
}
