// A page does not run in the background.
export const defineFetchTask = (): void => undefined;
export const scheduleFetchTask = (): Promise<void> => Promise.resolve();
