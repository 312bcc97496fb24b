// What a resident and the system can do to the app.
import { sayText } from "@/src/data/speech/script";
import city from "@/test/city";

import { AppProcess } from "./appProcess";
import { createDevice, type Device, type Platform } from "./device";
import type { View } from "./fabric";
import { widgetInfo } from "./modules/widgets";
import { namesOf, visibleViews } from "./visibleViews";

const STEP_MS = 100;
const PATIENCE_MS = 10_000;
/** What both systems give a background task. */
const TASK_LIMIT_MS = 30_000;

const matches = (name: string, wanted: string | RegExp): boolean =>
  typeof wanted === "string" ? name.includes(wanted) : wanted.test(name);

export class Phone {
  readonly device: Device;
  private process?: AppProcess;

  constructor(platform: Platform) {
    this.device = createDevice(platform);
  }

  /** Opens the app from its icon or from a link, starting it if need be. */
  open(url?: string): void {
    const app = (this.process ??= new AppProcess(this.device, "active"));
    this.setAppState("active");
    app.openedUrl = url;
    if (!app.hasScreen) app.mountScreen();
    else if (url) app.emit("url", { url });
  }

  /**
   * iOS has discarded the app's scene and kept its process. Expo holds the old window until the new
   * scene connects, so at worst the old screen hears the link before it is unmounted.
   */
  async openInNewScene(url?: string): Promise<void> {
    const app = this.running();
    if (url) {
      app.openedUrl = url;
      app.emit("url", { url });
    }
    app.unmountScreen();
    await this.wait(STEP_MS);
    app.mountScreen();
    this.setAppState("active");
  }

  leave(): void {
    this.setAppState("background");
  }

  kill(): void {
    this.process = undefined;
  }

  /** A first visit, long enough for every source to load. The process has ended since. */
  async loadOnce(): Promise<void> {
    this.open();
    await this.wait(PATIENCE_MS);
    this.kill();
  }

  async wait(milliseconds: number): Promise<void> {
    if (this.process) await this.process.runUntil(this.device.now + milliseconds);
    else this.device.now += milliseconds;
  }

  /** Lets the phone's time pass until `isDone`, or fails with what the app shows and reports. */
  async waitFor(what: string, isDone: () => boolean, limitMs = PATIENCE_MS): Promise<void> {
    for (let waitedMs = 0; !isDone(); waitedMs += STEP_MS) {
      if (waitedMs >= limitMs) {
        const seen = [...this.screen().map((name) => name.slice(0, 80)), ...this.device.reports];
        throw new Error(`Waited ${limitMs} ms for ${what}, and saw:\n${seen.join("\n")}`);
      }
      await this.wait(STEP_MS);
    }
  }

  /** Every text and accessibility label in view. */
  screen(): string[] {
    return this.views().flatMap(namesOf);
  }

  shows(wanted: string | RegExp): boolean {
    return this.screen().some((name) => matches(name, wanted));
  }

  see(wanted: string | RegExp): Promise<void> {
    return this.waitFor(`“${wanted}”`, () => this.shows(wanted));
  }

  /** Takes the words as written: the voice is given "$4" as "4 dollars". */
  hear(written: string, limitMs?: number): Promise<void> {
    const words = sayText(written, city);
    const isSaid = (): boolean => this.device.spoken.some((text) => text.includes(words));
    return this.waitFor(`the voice to say “${words}”`, isSaid, limitMs);
  }

  async tap(wanted: string | RegExp): Promise<void> {
    await this.see(wanted);
    const [view] = this.views().filter((one) => namesOf(one).some((name) => matches(name, wanted)));
    const touch = { identifier: 0, target: view.tag, pageX: 10, pageY: 10 };
    for (const [event, touches] of [
      ["topTouchStart", [touch]] as const,
      ["topTouchEnd", []] as const,
    ]) {
      const details = { ...touch, timestamp: this.device.now, touches, changedTouches: [touch] };
      this.running().fabric.dispatch(view, event, details);
      await this.wait(STEP_MS);
    }
  }

  /** Drags the slider that is in view, and lets go. */
  async slideTo(value: number): Promise<void> {
    for (const event of ["SlidingStart", "ValueChange", "SlidingComplete"]) {
      const slider = this.views().find(({ name }) => name === "RNCSlider");
      if (!slider) throw new Error("No slider is in view");
      this.running().fabric.dispatch(slider, `topRNCSlider${event}`, { value });
      await this.wait(STEP_MS);
    }
  }

  /** Android's Back button, or a swipe from the edge on iOS. */
  async goBack(): Promise<void> {
    const app = this.running();
    const top = this.views().find(({ name }) => name === "RNSScreen");
    if (this.device.platform === "android") app.emit("hardwareBackPress");
    else if (top) app.fabric.dispatch(top, "topDismissed", { dismissCount: 1 });
    await this.wait(STEP_MS);
  }

  /** A button on the lock screen, a headset or a car's dashboard. */
  pressRemote(button: "play" | "pause" | "next" | "previous"): void {
    this.running().emit(`remote-${button}`);
  }

  /** Runs the tasks that the app has registered, with no screen unless it already has one. */
  async runBackgroundTasks(): Promise<void> {
    const app = this.wake();
    for (const name of this.device.tasks) {
      const run = app.expo.runTask(name);
      await this.waitFor(`the task ${name} to end`, () => run.finished, TASK_LIMIT_MS);
    }
  }

  /** Android asks for a widget that has just been put on the home screen. */
  async addAndroidWidget(widgetName: string): Promise<void> {
    const app = this.wake();
    this.device.widgets.set(widgetName, "");
    const details = { ...widgetInfo(widgetName), widgetAction: "WIDGET_ADDED" };
    const task = app.startHeadlessTask("RNWidgetBackgroundTask", details);
    await this.waitFor("the widget's task", () => !app.headlessTasks.has(task), TASK_LIMIT_MS);
  }

  private views(): View[] {
    return visibleViews(this.process?.fabric.roots() ?? []);
  }

  private wake(): AppProcess {
    return (this.process ??= new AppProcess(this.device, "background"));
  }

  private running(): AppProcess {
    if (!this.process) throw new Error("The app is not running");
    return this.process;
  }

  private setAppState(state: AppProcess["appState"]): void {
    const app = this.running();
    if (app.appState === state) return;
    app.appState = state;
    app.emit("appStateDidChange", { app_state: state });
  }
}
