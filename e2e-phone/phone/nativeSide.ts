// What each stand-in for a native module is given to work with.
import type { EventLoop } from "@/test/fakes/eventLoop";

import type { Device } from "./device";
import type { Realm } from "./hermesContext";

export type Modules = Record<string, object>;

export type NativeSide = {
  device: Device;
  realm: Realm;
  post: EventLoop["post"];
  appState: "active" | "background";
  /** The link that last opened the app. */
  openedUrl?: string;
  /** The ids of Android's running headless tasks. */
  headlessTasks: Set<number>;
  /** An asynchronous method's result, which arrives in a task of its own. */
  answer<T>(value?: T, delayMs?: number): Promise<T | undefined>;
  /** An event from a TurboModule. */
  emit(event: string, details?: object): void;
  startHeadlessTask(name: string, data?: object): number;
};

/** Gives a module every method that it does not define, each resolving to nothing. */
export const withInertMethods = <T extends object>(native: NativeSide, module: T): T =>
  new Proxy(module, {
    get(target, name) {
      if (name in target || typeof name === "symbol") return Reflect.get(target, name);
      return name === "getConstants" ? () => ({}) : () => native.answer(null);
    },
  });
