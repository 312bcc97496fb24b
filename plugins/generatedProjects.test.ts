import { execFileSync, spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import java from "@ast-grep/lang-java";
import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";
import { AndroidConfig, IOSConfig } from "expo/config-plugins";

import { permissionText } from "@/constants/strings/more";
import { widgetText } from "@/constants/strings/widgets";
import { HEADLINE_FONT } from "@/constants/theme";
import { NATIVE_NAMES, WIDGET_KINDS } from "@/src/widgets/kinds";

import { UNUSED_PERMISSIONS } from "./unusedPermissions";

const ROOT = path.join(__dirname, "..");
const INPUTS = [
  "app.config.ts",
  "package.json",
  "tsconfig.json",
  "assets",
  "cities",
  "constants",
  "index.ts",
  "metro.config.js",
  "modules",
  "plugins",
  "sample",
  "scripts",
  "src",
];
const MAIN = "android/app/src/main";
const EXTENSION = "ios/ExpoWidgetsTarget";
const LANGUAGES: Record<string, string> = { ".swift": "swift", ".kt": "kotlin", ".java": "java" };
/** App Store Connect refuses an upload that links one of these without its purpose string. */
const GUARDED_APIS = {
  BluetoothAlways: /CBCentralManager/,
  Calendars: /EKEventStore/,
  CalendarsFullAccess: /requestFullAccessToEvents/,
  CalendarsWriteOnlyAccess: /requestWriteOnlyAccessToEvents/,
  Camera: /AVCaptureDevice/,
  Contacts: /CNContactStore/,
  FaceID: /LAContext/,
  LocationAlwaysAndWhenInUse: /requestAlwaysAuthorization/,
  LocationWhenInUse: /CLLocationManager/,
  Microphone: /requestRecordPermission/,
  Motion: /CMMotionActivityManager|CMPedometer/,
  PhotoLibrary: /PHPhotoLibrary|PHAsset/,
  Reminders: /EKReminder/,
  RemindersFullAccess: /requestFullAccessToReminders/,
  SpeechRecognition: /SFSpeechRecognizer/,
};

let project: string;
let app: string;
let manifest: AndroidConfig.Manifest.AndroidManifest;

const read = (file: string) => fs.readFileSync(path.resolve(project, file), "utf8");
const exists = (file: string) => fs.existsSync(path.join(project, file));
const syntaxErrors = (file: string, source = read(file)) =>
  parse(LANGUAGES[path.extname(file)], source)
    .root()
    .findAll({ rule: { kind: "ERROR" } })
    .map((node) => node.text());

const ENV = { ...process.env, CITY: undefined, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
const EXPO = require.resolve("expo/bin/cli");

type Autolinking = {
  modules: { packageName: string; pods?: { podspecDir: string }[] }[];
  configuration: { buildFromSource: string[] };
};

/** The Expo modules that each platform's build links, and how. */
let autolinking: Record<"ios" | "android", Autolinking>;

function resolveModules(platform: "apple" | "android"): Autolinking {
  const args = [require.resolve("expo/bin/autolinking"), "resolve", "-p", platform, "--json"];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: ROOT, encoding: "utf8" }));
}

beforeAll(async () => {
  registerDynamicLanguage({ java, kotlin, swift });
  project = fs.mkdtempSync(path.join(os.tmpdir(), "prebuild-"));
  for (const input of INPUTS) {
    fs.cpSync(path.join(ROOT, input), path.join(project, input), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, "node_modules"), path.join(project, "node_modules"), "junction");
  execFileSync(process.execPath, [EXPO, "prebuild", "--no-install"], {
    cwd: project,
    env: ENV,
    stdio: "pipe",
  });
  autolinking = { ios: resolveModules("apple"), android: resolveModules("android") };
  app = IOSConfig.Paths.getSourceRoot(project);
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(project, MAIN, "AndroidManifest.xml"),
  );
}, 300_000);

afterAll(() => fs.rmSync(project, { recursive: true, force: true }));

describe("the iOS project", () => {
  const info = () => read(path.join(app, "Info.plist")).replace(/>\s+</g, "><");
  const entitlements = () => read(path.join(app, `${path.basename(app)}.entitlements`));

  test("plays and fetches in the background, and answers to its links", () => {
    expect(info()).toContain(
      "<key>UIBackgroundModes</key><array><string>audio</string><string>fetch</string></array>",
    );
    expect(info()).toContain("<string>localnews</string>");
  });

  test("allows plain HTTP on the local network only", () => {
    expect(info()).toContain("<key>NSAllowsArbitraryLoads</key><false/>");
    expect(info()).toContain("<key>NSAllowsLocalNetworking</key><true/>");
  });

  test("has scenes, and starts JavaScript on a launch that connects none", () => {
    const file = path.join(app, "AppDelegate.swift");
    expect(info()).toContain("<string>EXExpoAppSceneDelegate</string>");
    expect(read(file)).not.toContain("startReactNative");
    expect(read(file)).toMatch(
      /reactNativeFactory = factory.*== \.background \{\s+factory\.rootViewFactory\.initializeReactHost\(.*return super\.application\(application, didFinish/s,
    );
    expect(syntaxErrors(file)).toEqual([]);
  });

  test("explains exactly the guarded frameworks that its modules link", () => {
    const { modules } = autolinking.ios;
    const source = modules
      .flatMap(({ pods = [] }) => pods)
      .flatMap(({ podspecDir }) =>
        (fs.readdirSync(podspecDir, { recursive: true }) as string[])
          .filter((file) => /\.(swift|mm?)$/.test(file))
          .map((file) => read(path.join(podspecDir, file))),
      )
      .join();
    const needed = Object.entries(GUARDED_APIS).filter(([, api]) => api.test(source));
    const explained = [...info().matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(.*?)</g)];
    expect(explained.map(([, key]) => key).sort()).toEqual(needed.map(([key]) => key).sort());
    for (const [, , text] of explained) expect(Object.values(permissionText)).toContain(text);
    // It would register a processing task that Info.plist does not permit.
    expect(modules.map(({ packageName }) => packageName)).not.toContain("expo-background-task");
  });

  test("bundles a privacy manifest for the app group with the app and with the widgets", () => {
    const xcode = IOSConfig.XcodeUtils.getPbxproj(project);
    const resources = xcode.hash.project.objects.PBXResourcesBuildPhase;
    for (const folder of [app, EXTENSION]) {
      expect(read(`${folder}/PrivacyInfo.xcprivacy`)).toContain("<string>1C8F.1</string>");
      const [, target] = IOSConfig.Target.findNativeTargetByName(xcode, path.basename(folder));
      const bundled = target.buildPhases.flatMap(({ value }) => resources[value]?.files ?? []);
      expect(bundled.filter(({ comment }) => comment.includes("PrivacyInfo"))).toHaveLength(1);
      expect(JSON.stringify(xcode.pbxGroupByName(path.basename(folder)))).toContain("PrivacyInfo");
    }
  });

  test("declares neither Live Activities nor push", () => {
    expect(info()).not.toContain("LiveActivities");
    expect(entitlements()).not.toContain("aps-environment");
  });

  test("shares an app group with the widgets", () => {
    const [group] = entitlements().match(/group\.[\w.]+/)!;
    expect(read(`${EXTENSION}/ExpoWidgetsTarget.entitlements`)).toContain(group);
    expect(info()).toContain(group);
  });

  test.each(WIDGET_KINDS)("has the %s widget in both sizes", (kind) => {
    const file = `${EXTENSION}/${NATIVE_NAMES[kind]}.swift`;
    expect(read(file)).toContain("[.systemSmall, .systemMedium]");
    expect(read(file)).toContain(".contentMarginsDisabled()");
    expect(read(file)).toContain(widgetText.descriptions[kind]);
    expect(read(`${EXTENSION}/index.swift`)).toContain(`${NATIVE_NAMES[kind]}()`);
    expect(syntaxErrors(file)).toEqual([]);
  });

  test("compiles the Listen intent in the app's own target", () => {
    const file = path.join(app, "ListenIntent.swift");
    expect(syntaxErrors(file)).toEqual([]);
    const [, key] = read(file).match(/forKey: ("\w+")/)!;
    expect(read("src/services/platform/shortcut.ios.ts")).toContain(key);
    const phases = read(IOSConfig.Paths.getPBXProjectPath(project)).split("isa = ");
    const compiling = phases.filter((phase) => /^PBXSourcesBuildPhase.*ListenIntent/s.test(phase));
    expect(compiling).toEqual([expect.stringContaining("AppDelegate.swift")]);
  });
});

describe("the Android project", () => {
  const application = () => AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const permissions = (removed: boolean) =>
    manifest.manifest["uses-permission"]!.filter(
      ({ $ }) => ($["tools:node"] === "remove") === removed,
    )
      .map(({ $ }) => $["android:name"])
      .sort();

  test("asks only for what it uses", () => {
    const used = [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "WAKE_LOCK",
    ];
    expect(permissions(false)).toEqual(used.map((name) => `android.permission.${name}`));
    expect(permissions(true)).toEqual([...UNUSED_PERMISSIONS].sort());
  });

  test("refreshes through WorkManager, and can ask about exact alarms", () => {
    const linked = autolinking.android.modules.map(({ packageName }) => packageName);
    expect(linked).toEqual(expect.arrayContaining(["expo-background-task", "exact-alarms"]));
    expect(linked).not.toContain("expo-background-fetch");
    const module = "modules/exact-alarms/android/src/main/java/expo/modules/exactalarms";
    expect(syntaxErrors(`${module}/ExactAlarmsModule.kt`)).toEqual([]);
  });

  test("opens the newest link, and never one that the system replays", () => {
    const file = `${MAIN}/java/org/example/localnews/MainActivity.kt`;
    expect(read(file)).toMatch(/onNewIntent\(intent: Intent\) \{\s+setIntent\(intent\)\s+super\./);
    expect(read(file)).toMatch(
      /fun onCreate.*savedInstanceState != null.*LAUNCHED_FROM_HISTORY.*intent\.data = null.*super\.onCreate/s,
    );
    expect(read(file)).toContain("import android.content.Intent\n");
    expect(syntaxErrors(file)).toEqual([]);
  });

  test.each(WIDGET_KINDS)("shows a prompt on the %s widget until it is first drawn", (kind) => {
    const provider = read(`${MAIN}/res/xml/widgetprovider_${NATIVE_NAMES[kind].toLowerCase()}.xml`);
    const [, layout] = provider.match(/initialLayout="@layout\/(\w+)"/)!;
    const [, text] = read(`${MAIN}/res/layout/${layout}.xml`).match(/text="@string\/(\w+)"/)!;
    expect(read(`${MAIN}/res/values/strings.xml`)).toContain(
      `name="${text}">${widgetText.names[kind]}\\n${widgetText.load}<`,
    );
    expect(read(`${MAIN}/res/values/colors.xml`)).toContain('name="colorPrimary"');
  });

  test("has a day and night theme, from which the reader's web view takes dark mode", () => {
    expect(read(`${MAIN}/res/values/styles.xml`)).toMatch(/name="AppTheme" parent="[\w.]*DayNight/);
  });

  test("has room for the stories, and no backup", () => {
    expect(read("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=50$/m);
    expect(application().$["android:allowBackup"]).toBe("false");
  });

  test("allows plain HTTP in debug builds only", () => {
    expect(read("android/app/src/debug/AndroidManifest.xml")).toContain(
      'usesCleartextTraffic="true"',
    );
    expect(application().$["android:usesCleartextTraffic"]).toBeUndefined();
  });

  test.each(WIDGET_KINDS)("has a resizable %s widget", (kind) => {
    const name = NATIVE_NAMES[kind];
    expect(application().receiver!.map(({ $ }) => $)).toContainEqual(
      expect.objectContaining({
        "android:name": `.widget.${name}`,
        "android:label": widgetText.names[kind],
      }),
    );
    const provider = read(`${MAIN}/res/xml/widgetprovider_${name.toLowerCase()}.xml`);
    expect(provider).toContain('resizeMode="horizontal|vertical"');
    expect(provider).toContain('updatePeriodMillis="1800000"');
    expect(read(`${MAIN}/res/values/strings.xml`)).toContain(widgetText.descriptions[kind]);
    expect(exists(`${MAIN}/res/drawable/${name.toLowerCase()}_preview.png`)).toBe(true);
  });

  test("gives the widgets their headline font", () => {
    expect(exists(`${MAIN}/assets/fonts/${HEADLINE_FONT}.ttf`)).toBe(true);
  });

  test("has the Listen shortcut", () => {
    const shortcuts = read(`${MAIN}/res/xml/shortcuts.xml`);
    expect(shortcuts).toContain('android:data="localnews://listen"');
    expect(shortcuts).toContain(
      '<capability-binding android:key="actions.intent.OPEN_APP_FEATURE"',
    );
    expect(JSON.stringify(AndroidConfig.Manifest.getMainActivityOrThrow(manifest))).toContain(
      "@xml/shortcuts",
    );
    for (const [, name] of shortcuts.matchAll(/@string\/(\w+)/g)) {
      expect(read(`${MAIN}/res/values/strings.xml`)).toContain(`name="${name}"`);
    }
  });
});

describe.each(["ios", "android"])("a release bundle for %s", (platform) => {
  /** The command that Xcode and Gradle run. */
  function bundle(CITY?: string) {
    const options = ["--platform", platform, "--dev", "false", "--entry-file", "index.ts"];
    const args = [EXPO, "export:embed", ...options, "--bundle-output", "main.jsbundle"];
    return spawnSync(process.execPath, args, {
      cwd: project,
      env: { ...ENV, CITY },
      encoding: "utf8",
    });
  }

  test("stops with one line when the project was generated for the sample city", () => {
    const { status, stderr } = bundle();
    expect(stderr).toMatch(/^error: Sample City needs the development server.*\n$/);
    expect(status).toBe(1);
  });

  test("stops when CITY names another city than the project's", () => {
    expect(bundle("newton").stderr).toMatch(/^error: .* was generated for cities.sample, .*\n$/);
  });
});

describe("patched native code", () => {
  const patched = fs
    .readdirSync(path.join(ROOT, "patches"))
    .map((patch) => fs.readFileSync(path.join(ROOT, "patches", patch), "utf8"))
    .flatMap((patch) => [...patch.matchAll(/^\+\+\+ b\/(.+)$/gm)].map(([, file]) => file))
    .filter((file) => path.extname(file) in LANGUAGES);

  test.each(patched)("%s parses", (file) => {
    expect(syntaxErrors(file)).toEqual([]);
  });

  test.each(patched.filter((file) => file.startsWith("node_modules/expo-")))(
    "%s is compiled, in place of Expo's prebuilt copy",
    (file) => {
      const { configuration } = autolinking[file.endsWith(".swift") ? "ios" : "android"];
      expect(configuration.buildFromSource).toContain(file.split("/")[1]);
    },
  );

  // Nothing here can run this code. These keep a fix from being lost when a patch is redone.
  test.each([
    ["MusicService.kt", /\.setId\(java\.util\.UUID/],
    ["MusicService.kt", /fun onDestroy\(\) \{[^{]*mediaSession\.release\(\)/],
    [
      "MusicService.kt",
      /ACTION_MEDIA_BUTTON &&[^{]*!::player\.isInitialized[^}]*startForeground\([^}]*stopSelf\(\)\s+return /,
    ],
    ["MediaFactory.kt", /\.setContinueLoadingCheckIntervalBytes\(16 \* 1024\)/],
    ["MediaFactory.kt", /DataSource\.Factory \{ RawResourceDataSource\(context\) \}/],
    ["BackgroundTaskScheduler.kt", /workInfos\.firstOrNull \{[^}]*RUNNING \|\|[^}]*ENQUEUED \}/],
    ["BaseAudioPlayer.kt", /updateOnAudioFocusChanged\(true, !hasAudioFocus\)/],
    ["TrackPlayer.swift", /oldDeviceUnavailable[^}]*RemoteDuck[^}]*"permanent": true/],
    ["SpeechModule.kt", /if \(voice == appliedVoice\) return/],
    [
      "SpeechModule.kt",
      /in delayedGetVoices\) \{[^}]*runCatching \{ getVoices\(\) \}\.getOrDefault/,
    ],
    ["SpeechModule.kt", /isDefault = it\.name == defaultName/],
    ["RNWidgetUtil.java", /"resizeRatio".*"hsResizeRatio"/],
    ["TimelineProvider.swift", /entries\.isEmpty[^}]*placeholder/],
    ["RNWidget.java", /\.setPackage\([^}]*PendingIntent\.getActivity/],
    ["RNWidgetUtil.java", /smallestScreenWidthDp < 600/],
  ])("%s holds %s", (name, fix) => {
    expect(read(patched.find((file) => path.basename(file) === name)!)).toMatch(fix);
  });

  test.each(Object.keys(LANGUAGES))("broken %s code would be noticed", (extension) => {
    expect(syntaxErrors(`broken${extension}`, "class A { ) ( }}")).not.toEqual([]);
  });
});
