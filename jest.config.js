// These ship as ES modules, or as source.
const UNCOMPILED =
  "(jest-)?react-native.*|@react-native.*|expo.*|@expo.*|@react-navigation|@shopify|standard-navigation|" +
  "htmlparser2|entities|dom[a-z-]+|encoding-sniffer|@exodus|p-queue|p-timeout";

const shared = {
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED})/)`],
  moduleNameMapper: {
    "\\.(m4a|ttf|png)$": "<rootDir>/test/asset.js",
    "^generated:city$": "<rootDir>/test/city.ts",
    "^generated:reader-fonts$": "<rootDir>/test/asset.js",
    "^@/(.*)$": "<rootDir>/$1",
  },
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/*.phone.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/test/phoneSetup.ts"],
});

module.exports = {
  testTimeout: 60_000,
  // The default leaves a core idle, which on two cores doubles the time.
  maxWorkers: "100%",
  projects: [
    {
      ...shared,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
      testPathIgnorePatterns: ["/node_modules/", "\\.phone\\.test\\."],
    },
    phone("ios"),
    phone("android"),
  ],
};
