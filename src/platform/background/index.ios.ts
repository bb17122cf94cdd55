/** Lets input and drawing run. `setImmediate` would not: React Native runs it as a microtask. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
