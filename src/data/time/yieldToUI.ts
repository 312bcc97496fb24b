const SLICE_MS = 16;

let sliceStart = 0;
let rest: Promise<void> | undefined;

/**
 * Awaited between the steps of long work, so that taps and frames get their turn.
 * All callers share one slice: five sources together hold the thread no longer than one does.
 */
export function yieldToUI(): Promise<void> | undefined {
  if (rest || Math.abs(Date.now() - sliceStart) < SLICE_MS) return rest;
  rest = new Promise((resolve) => {
    setTimeout(() => {
      rest = undefined;
      sliceStart = Date.now();
      resolve();
    }, 0);
  });
  return rest;
}
