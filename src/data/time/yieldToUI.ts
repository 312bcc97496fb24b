import { unstable_LowPriority, unstable_scheduleCallback } from "scheduler";

const SLICE_MS = 8;

let sliceStart = 0;

/**
 * Awaited between the steps of long work, so that taps and renders get their turn.
 *
 * It uses React's scheduler at low priority. A timer would wait for the next frame, and on Android
 * for the app's return to the screen. React Native's `setImmediate` lets nothing else run.
 */
export function yieldToUI(): Promise<void> | undefined {
  // The clock may have been set back.
  if (Math.abs(Date.now() - sliceStart) < SLICE_MS) return undefined;
  return new Promise((resolve) => {
    unstable_scheduleCallback(unstable_LowPriority, () => {
      sliceStart = Date.now();
      resolve();
    });
  });
}
