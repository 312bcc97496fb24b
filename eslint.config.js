const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const noImportCycles = require("./scripts/noImportCycles");

/** A layer may import only from those after it. */
const LAYERS = [
  "app",
  "src/components",
  "src/hooks",
  "src/services",
  "src/widgets",
  "src/storage",
  "src/data",
  "constants",
];
const TESTS = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];

/** A component may call a service's action, but these would let it read data that changes. */
const STATE_MODULES = [
  "**/storage/*",
  "**/hooks/useStored",
  "**/hooks/useObservable",
  "**/hooks/queryClient",
  "@tanstack/react-query",
];
const READ_THROUGH_HOOKS =
  "A component reads what changes through its feature's hook in src/hooks.";

const zones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `Imports run one way: ${LAYERS.join(" > ")}.`,
}));

module.exports = defineConfig([
  globalIgnores([".generated", ".expo", "dist", "ios", "android", "test-results"]),
  expo,
  {
    settings: { "import/resolver": { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: { "import/no-unresolved": ["error", { ignore: ["^generated:(city|reader-fonts)$"] }] },
  },
  {
    files: ["*.js", "scripts/**/*.{js,mjs}"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    plugins: { local: { rules: { "no-import-cycles": noImportCycles } } },
    rules: { "local/no-import-cycles": "error" },
  },
  {
    files: ["src/components/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { group: STATE_MODULES, message: READ_THROUGH_HOOKS },
            {
              group: ["**/services/app/environment"],
              allowImportNames: ["city"],
              message: READ_THROUGH_HOOKS,
            },
          ],
        },
      ],
    },
  },
  // fast-check is used as `fc.thing`, the way its documentation does.
  { files: TESTS, rules: { "import/no-named-as-default-member": "off" } },
  {
    files: ["src/data/**", "src/widgets/faces/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^@?(react-native|expo)($|[-/])",
              message: "This code also runs in Node and in plain Hermes.",
            },
          ],
        },
      ],
    },
  },
]);
