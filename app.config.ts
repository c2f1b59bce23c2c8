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

/** Apple's reason codes for the APIs that need one. SQLite and expo-widgets declare none. */
const REASONS_BY_API_CATEGORY = {
  // The app's own defaults, and the app group's, which hold the widgets' timelines.
  UserDefaults: ['CA92.1', '1C8F.1'],
  // Files in the app's containers, and an archive that the user picks.
  FileTimestamp: ['C617.1', '3B52.1'],
  // The free space check before an export or a restore.
  DiskSpace: ['E174.1'],
  // Timers and animations.
  SystemBootTime: ['35F9.1'],
};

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
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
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
    // Registers the icon font at launch. Otherwise iOS draws its first screen without icons.
    '@react-native-vector-icons/ionicons',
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
    './plugins/withPortraitPhones',
    './plugins/withOptionalCamera',
  ],
};

export default config;
