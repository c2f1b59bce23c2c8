const { writeFile } = require('node:fs/promises');
const path = require('node:path');

const { default: plist } = require('@expo/plist');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'ExpoWidgetsTarget';
const FILE_NAME = 'PrivacyInfo.xcprivacy';

/**
 * The App Store checks each executable for a privacy manifest. expo-widgets gives its extension
 * none, although the extension reads the app group's UserDefaults.
 */
module.exports = function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, async (modConfig) => {
    const { modResults: project, modRequest } = modConfig;
    await writeFile(
      path.join(modRequest.platformProjectRoot, TARGET_NAME, FILE_NAME),
      plist.build(config.ios.privacyManifests),
    );

    const targetUuid = project.findTargetKey(TARGET_NAME);
    if (!project.buildPhase('Resources', targetUuid)) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: TARGET_NAME,
      filepath: FILE_NAME,
      isBuildFile: true,
    });
    return modConfig;
  });
};
