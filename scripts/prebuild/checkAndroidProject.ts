import assert from 'node:assert/strict';
import { accessSync } from 'node:fs';

import { AndroidConfig } from 'expo/config-plugins';

import { WIDGET_NAMES } from '@/models/widgetSnapshot';

import { assertFileContains } from './assertFileContains';
import { listMergedPermissions } from './listMergedPermissions';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const PATCHED_SOURCE_PATH =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java';

/** docs/releasing.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];

export async function checkAndroidProject(scheme: string): Promise<void> {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(MANIFEST_PATH);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert(AndroidConfig.Scheme.hasScheme(scheme, manifest), `The manifest lacks scheme ${scheme}`);

  assert.deepEqual(
    application.receiver?.map((receiver) => receiver.$['android:name']),
    WIDGET_NAMES.map((widgetName) => `.widget.${widgetName}`),
  );
  for (const widgetName of WIDGET_NAMES) {
    accessSync(`${RESOURCE_DIRECTORY}/drawable/${widgetName.toLowerCase()}_preview.png`);
  }
  assertFileContains(
    `${RESOURCE_DIRECTORY}/xml/widgetprovider_storyprogress.xml`,
    'WidgetConfigurationActivity',
  );

  for (const resourceName of ['backup_rules', 'data_extraction_rules']) {
    assertFileContains(MANIFEST_PATH, `@xml/${resourceName}`);
    assertFileContains(`${RESOURCE_DIRECTORY}/xml/${resourceName}.xml`, 'path="photos/"');
  }

  assert.deepEqual(await listMergedPermissions(MANIFEST_PATH), EXPECTED_PERMISSIONS);
  // Fails after an install that skipped patch-package, such as one with --ignore-scripts.
  assertFileContains(PATCHED_SOURCE_PATH, 'UUID.randomUUID()');
}
