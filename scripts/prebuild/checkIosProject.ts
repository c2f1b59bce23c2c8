import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import plist from '@expo/plist';

import { WIDGET_NAMES } from '@/models/widgetSnapshot';

import { assertFileContains } from './assertFileContains';

const EXTENSION_DIRECTORY = 'ios/ExpoWidgetsTarget';
const APP_GROUP_DEFAULTS_REASON = '1C8F.1';

const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSCameraUsageDescription',
  // For the development client, whose build phase removes it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readPlist(filePath: string): Record<string, unknown> {
  return { ...plist.parse(readFileSync(filePath, 'utf8')) };
}

export function checkIosProject(projectName: string, bundleId: string, scheme: string): void {
  const appGroup = { 'com.apple.security.application-groups': [`group.${bundleId}`] };
  assert.deepEqual(readPlist(`ios/${projectName}/${projectName}.entitlements`), {
    ...appGroup,
    'com.apple.developer.icloud-container-identifiers': [`iCloud.${bundleId}`],
    'com.apple.developer.icloud-services': ['CloudKit'],
    'com.apple.developer.icloud-container-environment': bundleId.endsWith('.dev')
      ? 'Development'
      : 'Production',
  });
  assert.deepEqual(readPlist(`${EXTENSION_DIRECTORY}/ExpoWidgetsTarget.entitlements`), appGroup);

  const projectPath = `ios/${projectName}.xcodeproj/project.pbxproj`;
  assertFileContains(projectPath, 'com.apple.product-type.app-extension');
  assertFileContains(projectPath, `${bundleId}.widgets`);
  for (const widgetName of WIDGET_NAMES) {
    assertFileContains(`${EXTENSION_DIRECTORY}/index.swift`, `${widgetName}()`);
    assertFileContains(projectPath, `${widgetName}.swift`);
  }

  for (const directory of [`ios/${projectName}`, EXTENSION_DIRECTORY]) {
    assertFileContains(`${directory}/PrivacyInfo.xcprivacy`, APP_GROUP_DEFAULTS_REASON);
  }

  const infoPath = `ios/${projectName}/Info.plist`;
  const info = readPlist(infoPath);
  assert.deepEqual(info.UIAppFonts, ['Ionicons.ttf']);
  assert.deepEqual(info.UISupportedInterfaceOrientations, ['UIInterfaceOrientationPortrait']);
  assert.match(String(info['UISupportedInterfaceOrientations~ipad']), /Landscape/);
  const permissionKeys = Object.keys(info).filter((key) =>
    /UsageDescription|LiveActivities|UIBackgroundModes/.test(key),
  );
  assert.deepEqual(permissionKeys.sort(), EXPECTED_USAGE_DESCRIPTIONS);
  assertFileContains(infoPath, `<string>${scheme}</string>`);
}
