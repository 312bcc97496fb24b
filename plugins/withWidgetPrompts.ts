import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withDangerousMod,
  withPlugins,
  withStringsXml,
} from "expo/config-plugins";

import { widgetText } from "../constants/strings/widgets";
import { NATIVE_NAMES, WIDGET_KINDS } from "../src/widgets/kinds";

const PROMPTS = WIDGET_KINDS.map((kind) => ({
  name: `widget_prompt_${kind}`,
  value: `${widgetText.names[kind]}\n${widgetText.load}`,
  provider: `xml/widgetprovider_${NATIVE_NAMES[kind].toLowerCase()}.xml`,
}));

const layoutXml = (name: string): string => `<?xml version="1.0" encoding="utf-8"?>
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@color/colorPrimary"
  android:gravity="center"
  android:padding="12dp"
  android:text="@string/${name}"
  android:textColor="@android:color/white"
  android:textSize="14sp" />
`;

const withTexts: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = PROMPTS.map(AndroidConfig.Resources.buildResourceItem);
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

const withLayouts: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const resources = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res");
      await mkdir(path.join(resources, "layout"), { recursive: true });
      for (const { name, provider } of PROMPTS) {
        await writeFile(path.join(resources, `layout/${name}.xml`), layoutXml(name));
        const file = path.join(resources, provider);
        const declaration = await readFile(file, "utf8");
        await writeFile(file, declaration.replace("@layout/rn_widget", `@layout/${name}`));
      }
      return mod;
    },
  ]);

/** Until JavaScript has drawn an Android widget, the library's own layout is transparent. */
const withWidgetPrompts: ConfigPlugin = (config) => withPlugins(config, [withTexts, withLayouts]);

export default withWidgetPrompts;
