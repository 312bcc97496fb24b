import { execFileSync } from "node:child_process";
import { statSync } from "node:fs";

import { expect, test } from "@playwright/test";

import { exportedFiles } from "./exportedBundle";

const LIMIT_BYTES = 5_000_000;
const COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  linux: "linux64-bin/hermesc",
  darwin: "osx-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};

test("Android's bytecode and assets stay within 5.0 MB", () => {
  test.skip(
    process.platform === "linux" && process.arch !== "x64",
    "Hermes's compiler is not published for Linux on Arm",
  );
  const { bundle, assets } = exportedFiles("android");
  const bytecode = test.info().outputPath("android.hbc");
  const compiler = require.resolve(`hermes-compiler/hermesc/${COMPILERS[process.platform]}`);
  execFileSync(compiler, ["-w", "-O", "-emit-binary", "-out", bytecode, bundle]);

  const bytes = [bytecode, ...assets].reduce((total, file) => total + statSync(file).size, 0);
  console.log(`Android's bytecode and assets: ${bytes} bytes`);
  expect(bytes).toBeLessThanOrEqual(LIMIT_BYTES);
});
