import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from "expo/config-plugins";

const UNUSED_KEYS = ["NSSupportsLiveActivities", "NSSupportsLiveActivitiesFrequentUpdates"];

/** Removes what other plugins always declare, and a store review would ask about. */
const withoutUnusedCapabilities: ConfigPlugin = (config) => {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    for (const key of UNUSED_KEYS) delete mod.modResults[key];
    return mod;
  });
};

export default withoutUnusedCapabilities;
