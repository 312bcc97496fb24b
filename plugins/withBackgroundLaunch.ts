import { type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

import { insertAfter } from "./insertAfter";

// An app with scenes is in the background state at every launch, so this always runs. The scene
// reuses this host, and incomingLinks.ts finds the link that opened it.
const START_HOST = `    if application.applicationState == .background {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
    }`;

/** Expo starts JavaScript when a scene connects, and a launch for background fetch connects none. */
const withBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const file = mod.modResults;
    file.contents = insertAfter(
      file.contents,
      /reactNativeFactory = factory/,
      "background-launch",
      START_HOST,
    );
    return mod;
  });

export default withBackgroundLaunch;
