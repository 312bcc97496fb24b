import { Image } from "expo-image";

import { database } from "./environment";
import { playlist } from "../listening/listening";
import { pushService } from "../notifications/breaking";
import { permissionRefused } from "../notifications/notificationSettings";
import { scheduler } from "../notifications/scheduler";
import { enqueue, plannedNotifications, republishWidgets } from "../refresh/publishing";

/** Leaves the app as freshly installed. Nothing that was begun before can write afterwards. */
export async function clearAllData(): Promise<void> {
  playlist.close();
  await database.wipe();
  permissionRefused.set(false);
  // In the queue, so that it comes after any scheduling or publishing that was under way.
  await enqueue(database.open(), async () => {
    plannedNotifications.set([]);
    await scheduler.clear();
  });
  await republishWidgets();
  await Promise.allSettled([
    pushService.unregister(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
