// iOS. expo-background-fetch is deprecated, so this file is its only user. Its successor asks iOS
// for a kind of task that tends to run only overnight, and the widgets need daytime runs.
import * as BackgroundFetch from "expo-background-fetch";
import * as TaskManager from "expo-task-manager";

import { refreshInBackground, TASK_INTERVAL_MINUTES, TASK_NAME } from "./backgroundRefresh";

/** Must be called at the entry file's module scope. */
export function defineFetchTask(): void {
  TaskManager.defineTask(TASK_NAME, () =>
    refreshInBackground().then(
      () => BackgroundFetch.BackgroundFetchResult.NewData,
      () => BackgroundFetch.BackgroundFetchResult.Failed,
    ),
  );
}

export async function scheduleFetchTask(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) return;
  await BackgroundFetch.registerTaskAsync(TASK_NAME, {
    minimumInterval: TASK_INTERVAL_MINUTES * 60,
  });
}
