/**
 * Settles as `work` does, or with `undefined` once the time is up. The work is not stopped.
 * Off screen, Android runs timers only during a headless task, so there the limit can come late.
 */
export function withTimeout<T>(milliseconds: number, work: Promise<T>): Promise<T | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), milliseconds);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
