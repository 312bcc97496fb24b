import type { NativeSide } from "../nativeSide";

type Done = (error: object | null, result?: unknown) => void;

const DISK_MS = 2;
/** Android's cursor cannot read a longer row, though it can be written. */
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

export function asyncStorage({ device, post }: NativeSide): object {
  const { storage } = device;
  const isReadable = (key: string): boolean =>
    device.platform === "ios" || Buffer.byteLength(storage.get(key) ?? "") <= ANDROID_ROW_BYTES;
  // A write that the process does not live to finish is lost.
  const change = (apply: () => void, done: Done): void =>
    post(() => {
      apply();
      done(null);
    }, DISK_MS);

  return {
    multiGet: (keys: string[], done: Done) =>
      post(() => {
        if (!keys.every(isReadable))
          return done({ message: "Row too big to fit into CursorWindow" });
        done(
          null,
          keys.map((key) => [key, storage.get(key) ?? null]),
        );
      }, DISK_MS),
    getAllKeys: (done: Done) => post(() => done(null, [...storage.keys()]), DISK_MS),
    multiSet: (pairs: [string, string][], done: Done) =>
      change(() => pairs.forEach(([key, value]) => storage.set(key, value)), done),
    multiRemove: (keys: string[], done: Done) =>
      change(() => keys.forEach((key) => storage.delete(key)), done),
    clear: (done: Done) => change(() => storage.clear(), done),
  };
}
