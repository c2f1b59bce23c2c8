import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { difference, partition, uniq } from 'es-toolkit';
import { type AndroidConfig, XML } from 'expo/config-plugins';

/** Only Gradle downloads Maven artifacts, so the permissions in their manifests are listed here. */
const PERMISSIONS_BY_MAVEN_GROUP = {
  'androidx.work': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.WAKE_LOCK',
  ],
  'com.android.billingclient': ['com.android.vending.BILLING'],
};

type Permission = AndroidConfig.Manifest.ManifestUsesPermission;

function getPermissionName(permission: Permission): string {
  return permission.$['android:name'];
}

async function readPermissions(manifestPath: string): Promise<Permission[]> {
  if (!existsSync(manifestPath)) return [];
  const { manifest } = (await XML.readXMLAsync({
    path: manifestPath,
  })) as AndroidConfig.Manifest.AndroidManifest;
  return manifest['uses-permission'] ?? [];
}

async function listLibraryPermissions(directory: string): Promise<string[]> {
  const buildPath = `${directory}/android/build.gradle`;
  const buildScript = existsSync(buildPath) ? readFileSync(buildPath, 'utf8') : '';
  const mavenPermissions = Object.entries(PERMISSIONS_BY_MAVEN_GROUP)
    .filter(([group]) => buildScript.includes(`${group}:`))
    .flatMap(([, permissionNames]) => permissionNames);
  const permissions = await readPermissions(`${directory}/android/src/main/AndroidManifest.xml`);
  return [...permissions.map(getPermissionName), ...mavenPermissions];
}

/** Returns the sorted permissions that Gradle's manifest merger keeps for `appManifestPath`. */
export async function listMergedPermissions(appManifestPath: string): Promise<string[]> {
  const libraryDirectories = [
    ...Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages).filter(Boolean),
    ...readdirSync('modules').map((moduleName) => `modules/${moduleName}`),
  ];
  const libraryPermissions = await Promise.all(libraryDirectories.map(listLibraryPermissions));
  const [blocked, declared] = partition(
    await readPermissions(appManifestPath),
    (permission) => permission.$['tools:node'] === 'remove',
  );
  const requestedNames = uniq([...declared.map(getPermissionName), ...libraryPermissions.flat()]);
  return difference(requestedNames, blocked.map(getPermissionName)).sort();
}
