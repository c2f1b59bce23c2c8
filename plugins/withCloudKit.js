const { withEntitlementsPlist } = require('expo/config-plugins');

/** Not `ios.entitlements`, from which expo-document-picker's plugin removes the environment. */
module.exports = function withCloudKit(config, { environment }) {
  return withEntitlementsPlist(config, (modConfig) => {
    Object.assign(modConfig.modResults, {
      'com.apple.developer.icloud-container-environment': environment,
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${config.ios.bundleIdentifier}`],
      'com.apple.developer.icloud-services': ['CloudKit'],
    });
    return modConfig;
  });
};
