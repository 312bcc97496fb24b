import fs from "node:fs";
import path from "node:path";

import { type ConfigPlugin, IOSConfig, withXcodeProject } from "expo/config-plugins";

const TARGET = "ExpoWidgetsTarget";
const MANIFEST = "PrivacyInfo.xcprivacy";

/** Apple wants a manifest in each binary. The widgets share the app's group, so they get a copy of its. */
const withWidgetPrivacyManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    fs.copyFileSync(
      path.join(IOSConfig.Paths.getSourceRoot(projectRoot), MANIFEST),
      path.join(platformProjectRoot, TARGET, MANIFEST),
    );
    const project = mod.modResults;
    if (project.hasFile(MANIFEST)) return mod;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
    project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: MANIFEST,
      groupName: TARGET,
      isBuildFile: true,
      project,
      targetUuid,
    });
    return mod;
  });

export default withWidgetPrivacyManifest;
