const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

function excludeDirectories(directoryNames) {
  return directoryNames.map((name) => `<exclude domain="file" path="${name}/" />`).join('');
}

/** The snapshot and the rendered bitmaps belong to the widgets of one device. */
const WIDGET_EXCLUSIONS = excludeDirectories(['widgets', 'widget_images']);
/** Android skips an app's whole cloud backup above 25 MB, so photos would cost the database. */
const CLOUD_EXCLUSIONS = excludeDirectories(['photos']) + WIDGET_EXCLUSIONS;

const RULE_FILES = [
  {
    // Android 11 and earlier.
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: `<full-backup-content>${CLOUD_EXCLUSIONS}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: `<data-extraction-rules>
      <cloud-backup>${CLOUD_EXCLUSIONS}</cloud-backup>
      <device-transfer>${WIDGET_EXCLUSIONS}</device-transfer>
    </data-extraction-rules>`,
  },
];

function withRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const { resourceName, xml } of RULE_FILES) {
        await writeFile(path.join(directory, `${resourceName}.xml`), xml);
      }
      return modConfig;
    },
  ]);
}

function withRuleAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, resourceName } of RULE_FILES) {
      application.$[attribute] = `@xml/${resourceName}`;
    }
    return modConfig;
  });
}

/** The rules only exclude, so Android backs up everything else, including the database. */
module.exports = function withBackupRules(config) {
  return withPlugins(config, [withRuleFiles, withRuleAttributes]);
};
