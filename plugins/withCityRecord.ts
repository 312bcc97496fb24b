import { type ConfigPlugin, withDangerousMod, withPlugins } from "expo/config-plugins";

import { cityFolder } from "../scripts/city/loadCity";
import { type NativePlatform, recordCity } from "../scripts/releaseCity";

const withRecord: ConfigPlugin<NativePlatform> = (config, platform) =>
  withDangerousMod(config, [
    platform,
    (mod) => {
      recordCity(mod.modRequest.projectRoot, platform, cityFolder());
      return mod;
    },
  ]);

/** Xcode and Gradle bundle the JavaScript themselves, often without the shell's `CITY`. */
const withCityRecord: ConfigPlugin = (config) =>
  withPlugins(config, [
    [withRecord, "ios"],
    [withRecord, "android"],
  ]);

export default withCityRecord;
