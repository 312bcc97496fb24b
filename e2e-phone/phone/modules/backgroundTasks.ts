import type { Modules, NativeSide } from "../nativeSide";
import { ExpoEmitter } from "./expoEmitter";

export type TaskRun = { finished: boolean };

const EVENT_NAME = "TaskManager.executeTask";
const AVAILABLE = 2;

export function backgroundTasks(native: NativeSide): {
  modules: Modules;
  run(name: string): TaskRun;
} {
  const { tasks, platform } = native.device;
  const endings = new Map<string, () => void>();
  const manager = Object.assign(new ExpoEmitter(), {
    EVENT_NAME,
    isTaskRegisteredAsync: (name: string) => native.answer(tasks.has(name)),
    unregisterTaskAsync: (name: string) => native.answer(tasks.delete(name)),
    notifyTaskFinishedAsync: (name: string) => native.answer(endings.get(name)?.()),
  });
  const scheduler = {
    getStatusAsync: () => native.answer(AVAILABLE),
    registerTaskAsync: (name: string) => native.answer(void tasks.add(name)),
    unregisterTaskAsync: manager.unregisterTaskAsync,
  };

  return {
    modules: {
      ExpoTaskManager: manager,
      [platform === "ios" ? "ExpoBackgroundFetch" : "ExpoBackgroundTask"]: scheduler,
    },
    run(taskName) {
      const run = { finished: false };
      // TaskService.java holds a headless task for as long as the work lasts.
      const held = platform === "android" ? native.startHeadlessTask("expo-task-manager") : 0;
      endings.set(taskName, () => {
        run.finished = true;
        native.headlessTasks.delete(held);
      });
      native.post(() => manager.emit(EVENT_NAME, { executionInfo: { eventId: "1", taskName } }));
      return run;
    },
  };
}
