import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import packageJson from './package.json';

// APP_VARIANT=development builds an app that installs beside the store version.
const isDevelopmentVariant = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopmentVariant
  ? 'app.benchlight.journal.dev'
  : 'app.benchlight.journal';

const ICON_BACKGROUND = '#15100F';

const summaryVariablesSchema = z.object({
  SUMMARY_SERVER_URL: z.url({ protocol: /^https$/ }),
  SUMMARY_PROVIDER_NAME: z.string().trim().min(1),
});

/** A build with neither variable has no AI summaries. An incomplete or insecure pair fails. */
function getSummaryServer(): { url: string; providerName: string } | undefined {
  if (!process.env.SUMMARY_SERVER_URL && !process.env.SUMMARY_PROVIDER_NAME) return undefined;
  const variables = summaryVariablesSchema.parse(process.env);
  return { url: variables.SUMMARY_SERVER_URL, providerName: variables.SUMMARY_PROVIDER_NAME };
}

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
    // The template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: { summaryServer: getSummaryServer() },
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
    [
      './plugins/withCloudKit',
      { environment: isDevelopmentVariant ? 'Development' : 'Production' },
    ],
    './plugins/withWidgets',
    './plugins/withBackupRules',
  ],
};

export default config;
