// The `expo` global. A library whose module is not listed here fails to load, as if not linked.
import { randomUUID } from "node:crypto";

import { type Modules, type NativeSide, withInertMethods } from "../nativeSide";
import { backgroundTasks, type TaskRun } from "./backgroundTasks";
import { ExpoEmitter } from "./expoEmitter";
import { fetchModule } from "./fetch";
import { fileSystem, imageManipulator } from "./files";
import { notificationModules } from "./notifications";
import { speech } from "./speech";
import { iosWidgets } from "./widgets";

export type Expo = { runTask(name: string): TaskRun };

/** Linked, but nothing here depends on what they do. */
const INERT = [
  "ExpoApplication",
  "ExpoBackgroundNotificationTasksModule",
  "ExpoBadgeModule",
  "ExpoCalendar",
  "ExpoClipboard",
  "ExpoLocation",
  "ExpoNetwork",
  "ExpoNotificationCategoriesModule",
  "ExpoNotificationChannelGroupManager",
  "ExpoNotificationChannelManager",
  "ExpoNotificationPresenter",
  "ExpoNotificationsHandlerModule",
  "ExpoPushTokenManager",
  "ExpoSystemUI",
  "NotificationsServerRegistrationModule",
];

export function createExpo(native: NativeSide): Expo & Record<string, unknown> {
  const tasks = backgroundTasks(native);
  const modules: Modules = {
    ...Object.fromEntries(INERT.map((name) => [name, {}])),
    ...tasks.modules,
    ...notificationModules(native),
    ...(native.device.platform === "ios"
      ? { ExpoWidgets: iosWidgets(native), ExpoUI: {} }
      : { ExactAlarms: { isAllowed: () => false } }),
    ExpoAsset: { downloadAsync: (url: string) => native.answer(url) },
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoFetchModule: fetchModule(native),
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoImage: { Image: class {} },
    ExpoImageManipulator: imageManipulator(native),
    ExpoLinking: {
      getLinkingURL: () => native.openedUrl ?? null,
      clearInitialURL: () => (native.openedUrl = undefined),
    },
    ExpoLocalization: {
      getCalendars: () => [{ timeZone: "America/New_York", uses24hourClock: false }],
      getLocales: () => [{ languageTag: "en-US", languageCode: "en" }],
    },
    ExponentConstants: { manifest: { scheme: "localnews" }, executionEnvironment: "bare" },
    ExpoSpeech: speech(native),
    FileSystem: fileSystem(native),
  };

  function link([name, module]: [string, object]): [string, object] {
    const emitter =
      module instanceof ExpoEmitter ? module : Object.assign(new ExpoEmitter(), module);
    return [name, withInertMethods(native, Object.assign(emitter, { __expo_module_name__: name }))];
  }

  return {
    runTask: tasks.run,
    modules: Object.fromEntries(Object.entries(modules).map(link)),
    EventEmitter: ExpoEmitter,
    NativeModule: ExpoEmitter,
    SharedObject: ExpoEmitter,
    SharedRef: ExpoEmitter,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    uuidv4: randomUUID,
  };
}
