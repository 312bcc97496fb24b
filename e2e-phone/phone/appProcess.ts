// One run of the exported bundle, from the process's start until it is killed.
import { readFileSync } from "node:fs";
import { setImmediate } from "node:timers/promises";
import { Script } from "node:vm";

import { createEventLoop, type EventLoop } from "@/test/fakes/eventLoop";

import { exportedFiles } from "../exportedBundle";
import type { Device, Platform } from "./device";
import { createFabric, type Fabric } from "./fabric";
import { createHermesContext, type Realm } from "./hermesContext";
import { createExpo, type Expo } from "./modules/expo";
import { turboModules } from "./modules/reactNative";
import type { NativeSide } from "./nativeSide";

type Callable = Record<string, (...args: unknown[]) => void>;

const WARNING_LEVEL = 2;
/** iOS keeps this library, because its successor tends to run only overnight there. */
const DEPRECATION = "expo-background-fetch: This library is deprecated";
const compiled: Partial<Record<Platform, Script>> = {};

function bundleFor(platform: Platform): Script {
  const filename = exportedFiles(platform).bundle;
  return (compiled[platform] ??= new Script(readFileSync(filename, "utf8"), { filename }));
}

export class AppProcess implements NativeSide {
  readonly realm: Realm;
  readonly fabric: Fabric;
  readonly expo: Expo;
  readonly headlessTasks = new Set<number>();
  readonly post: EventLoop["post"];
  private readonly loop: EventLoop;
  private readonly callable = new Map<string, () => Callable>();
  private lastTaskId = 0;
  /** React Native numbers its root views 1, 11, 21 and so on. */
  private rootTag = 1;
  hasScreen = false;
  openedUrl?: string;

  constructor(
    readonly device: Device,
    public appState: NativeSide["appState"],
  ) {
    const now = (): number => device.now;
    this.loop = createEventLoop(
      now,
      () => device.platform === "ios" || this.appState === "active" || this.headlessTasks.size > 0,
    );
    this.post = this.loop.post;
    this.realm = createHermesContext(now);
    this.fabric = createFabric(this);
    this.expo = createExpo(this);
    Object.assign(this.realm, this.loop.globals, this.fabric.globals, {
      RN$Bridgeless: true,
      RN$registerCallableModule: (name: string, get: () => Callable) =>
        this.callable.set(name, get),
      nativePerformanceNow: now,
      nativeLoggingHook(message: string, level: number) {
        if (level >= WARNING_LEVEL && !message.startsWith(DEPRECATION))
          device.reports.push(message);
      },
      nativeModuleProxy: turboModules(this),
      expo: this.expo,
    });
    this.post(() => bundleFor(device.platform).runInContext(this.realm));
  }

  answer<T>(value?: T, delayMs = 1): Promise<T | undefined> {
    return new this.realm.Promise((resolve) => this.post(() => resolve(value), delayMs));
  }

  emit(event: string, details?: object): void {
    this.call("RCTDeviceEventEmitter", "emit", event, details);
  }

  startHeadlessTask(name: string, data = {}): number {
    this.headlessTasks.add(++this.lastTaskId);
    this.call("AppRegistry", "startHeadlessTask", this.lastTaskId, name, data);
    return this.lastTaskId;
  }

  mountScreen(): void {
    this.hasScreen = true;
    this.rootTag += 10;
    const parameters = { rootTag: this.rootTag, initialProps: {}, fabric: true };
    this.call("AppRegistry", "runApplication", "main", parameters);
  }

  unmountScreen(): void {
    const { realm, rootTag } = this;
    this.hasScreen = false;
    this.post(() => Reflect.get(realm, "RN$stopSurface")(rootTag));
  }

  /** Runs all that is due until then, moving the device's clock along. */
  async runUntil(time: number): Promise<void> {
    const { device, loop } = this;
    for (let due = loop.nextDue(); due <= time; due = loop.nextDue()) {
      device.now = Math.max(device.now, due);
      loop.take()?.();
      // Lets every promise job run.
      await setImmediate();
    }
    device.now = time;
  }

  private call(module: string, method: string, ...args: unknown[]): void {
    this.post(() => {
      const target = this.callable.get(module)?.();
      if (!target) throw new Error(`The bundle did not register ${module}`);
      target[method](...args);
    });
  }
}
