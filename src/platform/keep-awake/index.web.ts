/** A browser goes on working behind a dark screen. */
export const keepAwake: (job: string, awake: boolean) => void = () => {};
