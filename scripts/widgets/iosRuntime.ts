// Runs the compiled iOS layout in expo-widgets' own runtime, as the widget extension does.
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import vm from "node:vm";

import { transformFileSync } from "@babel/core";

import type { Scheme } from "@/constants/theme";
import type { WidgetSize } from "@/src/widgets/boxes";
import type { Face } from "@/src/widgets/faces/face";
import { packFaces } from "@/src/widgets/renderers/packFaces";
import { type IosProps, iosTimeline } from "@/src/widgets/renderers/iosProps";

import { ROOT } from "./root";

export type Modifier = { $type: string; [field: string]: any };
export type IosNode = {
  type: string;
  props: { modifiers?: Modifier[]; children?: IosNode | IosNode[]; [field: string]: any };
};
export type IosLook = Scheme | "tinted";

export const EXPO_WIDGETS = path.join(ROOT, "node_modules/expo-widgets");

function compileLayout(): string {
  const caller = { name: "metro", platform: "ios", isDev: false, supportsReactCompiler: true };
  const file = path.join(ROOT, "src/widgets/renderers/iosLayout.tsx");
  const compiled = transformFileSync(file, { cwd: ROOT, caller, envName: "production" });
  const exports: { iosLayout?: string } = {};
  vm.runInNewContext(compiled?.code ?? "", { exports, require: () => ({}) });
  if (typeof exports.iosLayout !== "string") throw new Error("The iOS layout did not compile");
  return exports.iosLayout;
}

function start(): vm.Context {
  const bundle = path.join(EXPO_WIDGETS, "bundle/build/ExpoWidgets.bundle");
  if (!existsSync(bundle)) {
    const env = { ...process.env, EXPO_OFFLINE: "1", NODE_ENV: "production" as const };
    const script = path.join(EXPO_WIDGETS, "scripts/build-bundle.mjs");
    execFileSync(process.execPath, [script], { cwd: ROOT, env, stdio: "pipe" });
  }
  const context = vm.createContext({});
  vm.runInContext(readFileSync(bundle, "utf8"), context);
  vm.runInContext(`globalThis.__expoWidgetLayout = (${compileLayout()});`, context);
  return context;
}

let runtime: vm.Context | undefined;

/** The tree that SwiftUI gets for these props. */
export function renderIos(props: IosProps, size: WidgetSize, look: IosLook = "light"): IosNode {
  runtime ??= start();
  const tree = runtime.__expoWidgetRender(props, {
    widgetFamily: size === "small" ? "systemSmall" : "systemMedium",
    colorScheme: look === "light" ? "light" : "dark",
    widgetRenderingMode: look === "tinted" ? "accented" : "fullColor",
  });
  return JSON.parse(JSON.stringify(tree));
}

export function iosTree(face: Face, size: WidgetSize, look?: IosLook): IosNode {
  const json = packFaces({ small: face, medium: face });
  const [{ props }] = iosTimeline([{ at: 0, json }], "file:///widgets/");
  return renderIos(props, size, look);
}

export const childrenOf = ({ props }: IosNode): IosNode[] => [props.children ?? []].flat();

export const modifierOf = ({ props }: IosNode, type: string): Modifier | undefined =>
  props.modifiers?.find(({ $type }) => $type === type);
