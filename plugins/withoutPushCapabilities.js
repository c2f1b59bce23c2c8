const { withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

function withoutLiveActivities(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
}

/** expo-widgets always declares push notifications and Live Activities. The app uses neither. */
module.exports = function withoutPushCapabilities(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutLiveActivities]);
};
