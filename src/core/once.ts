/** Shares one result among all callers. A failure is forgotten, so that the next call tries again. */
export function onceUnlessFailed<Result>(start: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | undefined;
  return () =>
    (result ??= start().catch((error: unknown) => {
      result = undefined;
      throw error;
    }));
}
