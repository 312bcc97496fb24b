import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  IOSConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
} from "expo/config-plugins";

import { moreText } from "../constants/strings/more";

const { short, long } = moreText.shortcut;

// Siri accepts only phrases that contain the app's name. shortcut.ios.ts reads the timestamp.
const SWIFT = `import AppIntents
import Foundation

struct ListenIntent: AppIntent {
  static let title: LocalizedStringResource = ${JSON.stringify(long)}
  static let openAppWhenRun: Bool = true

  @MainActor
  func perform() async throws -> some IntentResult {
    UserDefaults.standard.set(Date().timeIntervalSince1970 * 1000, forKey: "listenRequestedAt")
    return .result()
  }
}

struct ListenShortcuts: AppShortcutsProvider {
  static var appShortcuts: [AppShortcut] {
    AppShortcut(
      intent: ListenIntent(),
      phrases: [
        "${short} to \\(.applicationName)",
        "${long} in \\(.applicationName)"
      ],
      shortTitle: ${JSON.stringify(short)},
      systemImageName: "headphones"
    )
  }
}
`;

const shortcutsXml = (appId: string): string => `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.OPEN_APP_FEATURE" />
  <shortcut
    android:shortcutId="listen"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/listen_short"
    android:shortcutLongLabel="@string/listen_long">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="localnews://listen"
      android:targetPackage="${appId}"
      android:targetClass="${appId}.MainActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/listen_long" />
    </capability-binding>
  </shortcut>
</shortcuts>
`;

const withIntent: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: "ListenIntent.swift",
    contents: SWIFT,
    overwrite: true,
  });

const withLabels: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries({ listen_short: short, listen_long: long }).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

const withShortcutsFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const appId = mod.android?.package;
      if (!appId) throw new Error("The Listen shortcut needs android.package in the app config");
      const folder = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, "shortcuts.xml"), shortcutsXml(appId));
      return mod;
    },
  ]);

type WithMetaData = { "meta-data"?: AndroidConfig.Manifest.ManifestMetaData[] };

const withShortcutsDeclared: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const name = "android.app.shortcuts";
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults) as WithMetaData;
    activity["meta-data"] = [
      ...(activity["meta-data"] ?? []).filter((item) => item.$["android:name"] !== name),
      { $: { "android:name": name, "android:resource": "@xml/shortcuts" } },
    ];
    return mod;
  });

/** "Listen to the news", for Siri and Shortcuts on iOS and for the launcher and Assistant on Android. */
const withListenShortcut: ConfigPlugin = (config) =>
  withPlugins(config, [withIntent, withLabels, withShortcutsFile, withShortcutsDeclared]);

export default withListenShortcut;
