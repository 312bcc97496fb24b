// expo-background-fetch is deprecated, so this file is its only user. Its successor asks iOS for
// a kind of task that tends to run only overnight, and the widgets need daytime runs.
import * as BackgroundFetch from "expo-background-fetch";
import * as TaskManager from "expo-task-manager";

import { refreshInBackground } from "./backgroundRefresh";

const TASK = "refresh-city";
const INTERVAL_SECONDS = 30 * 60;

/** Must be called at the entry file's module scope. */
export function defineFetchTask(): void {
  TaskManager.defineTask(TASK, () =>
    refreshInBackground().then(
      () => BackgroundFetch.BackgroundFetchResult.NewData,
      () => BackgroundFetch.BackgroundFetchResult.Failed,
    ),
  );
}

export async function scheduleFetchTask(): Promise<void> {
  // Registering again would restart Android's interval at every launch.
  if (await TaskManager.isTaskRegisteredAsync(TASK)) return;
  await BackgroundFetch.registerTaskAsync(TASK, {
    minimumInterval: INTERVAL_SECONDS,
    stopOnTerminate: false,
    startOnBoot: true,
  });
}
