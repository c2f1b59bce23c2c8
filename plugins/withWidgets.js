const { withPlugins } = require('expo/config-plugins');

const withoutPushCapabilities = require('./withoutPushCapabilities');
const withWidgetPrivacyManifest = require('./withWidgetPrivacyManifest');
const { kinds } = require('../locales/en/widgets.json');

/** Android's shortest period. An update after midnight removes the "Today" label. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const WIDGETS = [
  {
    name: 'RecentEntries',
    supportedFamilies: ['systemMedium'],
    android: { minWidth: '250dp', targetCellWidth: 4, updatePeriodMillis: UPDATE_PERIOD_MS },
  },
  {
    name: 'StoryProgress',
    supportedFamilies: ['systemSmall', 'systemMedium'],
    android: { minWidth: '110dp', targetCellWidth: 2, widgetFeatures: 'reconfigurable' },
  },
  {
    name: 'QuickEntry',
    supportedFamilies: ['systemSmall'],
    android: { minWidth: '110dp', targetCellWidth: 2 },
  },
];

/** Android's widgets and their configuration screen run before the app has loaded any font. */
const ANDROID_FONTS = [
  'cormorant-garamond/500Medium_Italic/CormorantGaramond_500Medium_Italic.ttf',
  'cormorant-garamond/600SemiBold/CormorantGaramond_600SemiBold.ttf',
  'cormorant-infant/600SemiBold/CormorantInfant_600SemiBold.ttf',
  'dm-sans/400Regular/DMSans_400Regular.ttf',
  'dm-sans/500Medium/DMSans_500Medium.ttf',
  'dm-sans/600SemiBold/DMSans_600SemiBold.ttf',
];

function getIosOptions(bundleIdentifier) {
  return {
    bundleIdentifier: `${bundleIdentifier}.widgets`,
    groupIdentifier: `group.${bundleIdentifier}`,
    widgets: WIDGETS.map(({ name, supportedFamilies }) => ({
      name,
      displayName: kinds[name].name,
      description: kinds[name].description,
      ios: { supportedFamilies, contentMarginsDisabled: true },
    })),
  };
}

function getAndroidOptions() {
  return {
    fonts: ANDROID_FONTS.map((fontPath) => `./node_modules/@expo-google-fonts/${fontPath}`),
    widgets: WIDGETS.map(({ name, android }) => ({
      name,
      label: kinds[name].name,
      description: kinds[name].description,
      previewImage: `./assets/widgets/${name}.png`,
      minHeight: '110dp',
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      ...android,
    })),
  };
}

module.exports = function withWidgets(config) {
  return withPlugins(config, [
    // Mods run in reverse order, so these two see what expo-widgets has added.
    withoutPushCapabilities,
    withWidgetPrivacyManifest,
    ['expo-widgets', getIosOptions(config.ios.bundleIdentifier)],
    ['react-native-android-widget', getAndroidOptions()],
  ]);
};
