const {
  CodeGenerator,
  withInfoPlist,
  withMainActivity,
  withPlugins,
} = require('expo/config-plugins');

/** The manifest's screenOrientation would also lock tablets. 600 dp is Android's tablet width. */
const LOCK_ORIENTATION_KOTLIN = `    if (applicationContext.resources.configuration.smallestScreenWidthDp < 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_PORTRAIT
    }`;

function withAndroidOrientation(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'portrait-phones',
      src: modConfig.modResults.contents,
      newSrc: LOCK_ORIENTATION_KOTLIN,
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });
}

/** An iPad reads its own key, in which Expo lists all four orientations. */
function withIosOrientation(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UISupportedInterfaceOrientations = ['UIInterfaceOrientationPortrait'];
    return modConfig;
  });
}

/** A phone in landscape has no height for a note above the keyboard. Tablets still rotate. */
module.exports = function withPortraitPhones(config) {
  return withPlugins(config, [withAndroidOrientation, withIosOrientation]);
};
