import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/** Android's AsyncStorage holds 6 MB by default, which 200 long stories can pass. */
const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      "50",
    );
    return mod;
  });

export default withStorageSize;
