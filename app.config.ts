import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

// APP_VARIANT=development builds an app that installs beside the store version.
const isDevelopmentVariant = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopmentVariant
  ? 'app.benchlight.journal.dev'
  : 'app.benchlight.journal';

const ICON_BACKGROUND = '#15100F';

const config: ExpoConfig = {
  name: isDevelopmentVariant ? 'Benchlight Dev' : 'Benchlight',
  slug: 'benchlight',
  scheme: isDevelopmentVariant ? 'benchlight-dev' : 'benchlight',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND,
    },
    predictiveBackGestureEnabled: false,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    [
      'expo-splash-screen',
      // One splash for every theme, so that a cold start never shows another theme's background.
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: ICON_BACKGROUND },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Benchlight uses the camera to add photos to your entries.',
        photosPermission: 'Benchlight adds the photos you choose to your entries.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
