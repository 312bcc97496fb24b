// Runs the Android layout through the library's own tree builder, without React Native.
import { createRequire } from "node:module";
import path from "node:path";
import vm from "node:vm";

import { buildSync } from "esbuild";

import type { Scheme } from "@/constants/theme";
import type { Face } from "@/src/widgets/faces/face";

import { ROOT } from "./root";

export type AndroidNode = { type: string; props: Record<string, any>; children?: AndroidNode[] };
type Build = (face: Face, scheme: Scheme) => AndroidNode;

const ENTRY = `
  import { buildWidgetTree } from "./node_modules/react-native-android-widget/lib/commonjs/api/build-widget-tree";
  import { androidLayout } from "./src/widgets/renderers/androidLayout";
  export const build = (face, scheme) => buildWidgetTree(androidLayout(face, "file:///widgets/")[scheme]);
`;

/** Stands in for React Native, which the library loads but does not use to build a tree. */
const anything: object = new Proxy(() => undefined, { get: () => anything, apply: () => anything });

function start(): Build {
  const { outputFiles } = buildSync({
    stdin: { contents: ENTRY, resolveDir: ROOT },
    absWorkingDir: ROOT,
    bundle: true,
    write: false,
    platform: "node",
    jsx: "automatic",
    tsconfigRaw: { compilerOptions: { baseUrl: ROOT, paths: { "@/*": ["./*"] } } },
    external: ["react", "react-native"],
    logLevel: "error",
  });
  const load = createRequire(path.join(ROOT, "package.json"));
  const module = { exports: {} as { build: Build } };
  const require = (name: string): unknown => (name === "react-native" ? anything : load(name));
  vm.runInNewContext(outputFiles[0].text, { module, require, process, global: {} });
  return module.exports.build;
}

let build: Build | undefined;

/** The tree that Java gets. */
export function androidTree(face: Face, scheme: Scheme = "light"): AndroidNode {
  build ??= start();
  return JSON.parse(JSON.stringify(build(face, scheme)));
}
