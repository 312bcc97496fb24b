import { execFileSync } from "node:child_process";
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
  "plugins",
  "sample",
  "scripts",
  "src",
];
const MAIN = "android/app/src/main";
const EXTENSION = "ios/ExpoWidgetsTarget";
const LANGUAGES: Record<string, string> = { ".swift": "swift", ".kt": "kotlin", ".java": "java" };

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

beforeAll(async () => {
  registerDynamicLanguage({ java, kotlin, swift });
  project = fs.mkdtempSync(path.join(os.tmpdir(), "prebuild-"));
  for (const input of INPUTS) {
    fs.cpSync(path.join(ROOT, input), path.join(project, input), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, "node_modules"), path.join(project, "node_modules"), "junction");
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: project,
    env: { ...process.env, CITY: undefined, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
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

  test("asks only for the calendar and for location while in use", () => {
    const asked = [...info().matchAll(/<key>(\w+UsageDescription)<\/key><string>(.*?)</g)];
    expect(Object.fromEntries(asked.map(([, key, text]) => [key, text]))).toEqual({
      NSCalendarsUsageDescription: permissionText.calendar,
      NSLocationWhenInUseUsageDescription: permissionText.location,
    });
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
      "VIBRATE",
      "WAKE_LOCK",
    ];
    expect(permissions(false)).toEqual(used.map((name) => `android.permission.${name}`));
    expect(permissions(true)).toEqual([...UNUSED_PERMISSIONS].sort());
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

  test("gives the widgets their icon font", () => {
    expect(exists(`${MAIN}/assets/fonts/MaterialCommunityIcons.ttf`)).toBe(true);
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

describe("patched native code", () => {
  const patched = fs
    .readdirSync(path.join(ROOT, "patches"))
    .map((patch) => fs.readFileSync(path.join(ROOT, "patches", patch), "utf8"))
    .flatMap((patch) => [...patch.matchAll(/^\+\+\+ b\/(.+)$/gm)].map(([, file]) => file))
    .filter((file) => path.extname(file) in LANGUAGES);

  test.each(patched)("%s parses", (file) => {
    expect(syntaxErrors(file)).toEqual([]);
  });

  test.each(Object.keys(LANGUAGES))("broken %s code would be noticed", (extension) => {
    expect(syntaxErrors(`broken${extension}`, "class A { ) ( }}")).not.toEqual([]);
  });
});
