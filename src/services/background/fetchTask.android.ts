// WorkManager keeps the process awake and online while the task runs. expo-background-fetch does neither.
import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import { refreshInBackground, TASK_INTERVAL_MINUTES, TASK_NAME } from "./backgroundRefresh";

/** Must be called at the entry file's module scope. */
export function defineFetchTask(): void {
  TaskManager.defineTask(TASK_NAME, () =>
    refreshInBackground().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export const scheduleFetchTask = (): Promise<void> =>
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES });
