// The TurboModules: React Native's own, and those of the libraries that are not Expo's.
import { readFileSync } from "node:fs";

import { frameOf, INSETS, type View, WINDOW } from "../fabric";
import { type Modules, type NativeSide, withInertMethods } from "../nativeSide";
import { asyncStorage } from "./asyncStorage";
import { trackPlayer } from "./trackPlayer";
import { androidWidget } from "./widgets";

/** Linked, but nothing here depends on what they do. */
const INERT = [
  "ImageLoader",
  "KeyboardObserver",
  "Networking",
  "RNCWebViewModule",
  "RNSModule",
  "SoundManager",
  "StatusBarManager",
  "WebSocketModule",
];

const constants = (values: object): object => ({ getConstants: () => values });

/** Each flag at its default. */
function featureFlags(): object {
  const file = require.resolve("react-native/src/private/featureflags/ReactNativeFeatureFlags");
  const flags = readFileSync(file, "utf8").matchAll(/createNativeFlagGetter\('(\w+)', ([\w.]+)\)/g);
  return Object.fromEntries([...flags].map(([, name, value]) => [name, () => JSON.parse(value)]));
}

function nativeDom(): object {
  type Measured = (...values: number[]) => void;
  const measure = (view: View, done: Measured): void => {
    const { x, y, width, height } = frameOf(view);
    done(x, y, width, height, x, y);
  };
  return {
    linkRootNode: () => ({}),
    measure,
    measureInWindow: measure,
    measureLayout: (view: View, _from: View, _fail: unknown, done: Measured) => measure(view, done),
    getBoundingClientRect: (view: View) => Object.values(frameOf(view)),
  };
}

function iosOnly(native: NativeSide): Modules {
  const startedOnScreen = native.appState === "active";
  return {
    AccessibilityManager: {},
    // Only a launch that began with a screen has launch options.
    LinkingManager: {
      getInitialURL: () => native.answer((startedOnScreen && native.openedUrl) || null),
    },
    NativeAnimatedTurboModule: {},
    SettingsManager: constants({ settings: {} }),
  };
}

function androidOnly(native: NativeSide): Modules {
  return {
    AccessibilityInfo: {},
    AndroidWidget: androidWidget(native),
    DeviceEventManager: {},
    HeadlessJsTaskSupport: { notifyTaskFinished: (id: number) => native.headlessTasks.delete(id) },
    IntentAndroid: { getInitialURL: () => native.answer(native.openedUrl ?? null) },
    NativeAnimatedModule: {},
  };
}

export function turboModules(native: NativeSide): Modules {
  const { device, realm } = native;
  const display = { ...WINDOW, scale: 3, fontScale: 1 };
  const isIos = device.platform === "ios";
  const modules: Modules = {
    ...Object.fromEntries(INERT.map((name) => [name, {}])),
    ...(isIos ? iosOnly(native) : androidOnly(native)),
    Appearance: { getColorScheme: () => "light" },
    AppState: {
      getConstants: () => ({ initialAppState: native.appState }),
      getCurrentAppState: (done: (state: object) => void) =>
        native.post(() => done({ app_state: native.appState })),
    },
    DeviceInfo: constants({ Dimensions: { window: display, screen: display } }),
    ExceptionsManager: {
      reportException: ({ message }: { message: string }) => device.reports.push(message),
    },
    NativeDOMCxx: nativeDom(),
    NativeMicrotasksCxx: { queueMicrotask: (job: () => void) => realm.Promise.resolve().then(job) },
    NativeReactNativeFeatureFlagsCxx: featureFlags(),
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      ...(isIos ? { osVersion: "26.0", interfaceIdiom: "phone" } : { Version: 36 }),
    }),
    RNCAsyncStorage: asyncStorage(native),
    RNCSafeAreaContext: constants({ initialWindowMetrics: { insets: INSETS, frame: WINDOW } }),
    SourceCode: constants({
      scriptURL: isIos ? "file:///app/main.jsbundle" : "assets://index.android.bundle",
    }),
    TrackPlayer: trackPlayer(native),
  };
  return Object.fromEntries(
    Object.entries(modules).map(([name, module]) => [name, withInertMethods(native, module)]),
  );
}
