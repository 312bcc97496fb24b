import { type ConfigPlugin, withMainActivity } from "expo/config-plugins";

import { insertAfter } from "./insertAfter";

const KEEP_NEWEST = `  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }
`;

const DROP_REPLAYED = `    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent.data = null
    }`;

/**
 * Android restarts a killed app with the link that first opened it, and React Native drops a new
 * one that comes while it is starting. So a widget would open the wrong story.
 */
const withNewestIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    let source = mod.modResults.contents;
    source = insertAfter(
      source,
      /^import android\.os\.Bundle/,
      "intent-import",
      "import android.content.Intent",
    );
    source = insertAfter(source, /^class MainActivity/, "newest-intent", KEEP_NEWEST);
    source = insertAfter(source, /override fun onCreate\(/, "replayed-intent", DROP_REPLAYED);
    mod.modResults.contents = source;
    return mod;
  });

export default withNewestIntent;
