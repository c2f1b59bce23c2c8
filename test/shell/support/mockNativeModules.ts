import { randomBytes } from 'node:crypto';

import { NativeModules, Platform } from 'react-native';

// Replaces the native modules that jest-expo lacks. A module of the other platform stays missing.

const addListener = () => ({ remove: jest.fn() });

const MODULES_BY_PLATFORM = {
  ios: {
    ExpoWidgets: {
      widgetsDirectory: jest.requireActual('expo-file-system').Paths.cache.uri,
      Widget: class {
        updateTimeline() {}
      },
    },
    JournalCloudKit: { addListener },
    StoreBilling: {
      addListener,
      getUnfinishedTransactions: async () => [],
      getCurrentEntitlements: async () => [],
    },
  },
  android: {
    DriveAuthorization: { getAccessToken: async () => ({ status: 'signedOut' }) },
    StoreBilling: {
      addListener,
      isReady: () => true,
      queryPurchases: async () => ({ responseCode: 0, purchases: [] }),
    },
  },
};

Object.assign(globalThis.expo.modules, MODULES_BY_PLATFORM[Platform.OS]);
// Without this global, react-native-get-random-values assumes a debugger and uses Math.random.
globalThis.nativeCallSyncHook = jest.fn();
Object.assign(NativeModules, {
  RNGetRandomValues: { getRandomBase64: (byteCount) => randomBytes(byteCount).toString('base64') },
  ...(Platform.OS === 'android' && { AndroidWidget: { getWidgetInfo: async () => [] } }),
});

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => {
    const connection = jest
      .requireActual('@/test/support/createNodeConnection')
      .createNodeConnection();
    return {
      prepareAsync: async (sql) => ({
        executeForRawResultAsync: async (parameters) => ({
          getAllAsync: () => connection.executeStatement(sql, parameters),
        }),
      }),
    };
  },
}));
