import assert from 'node:assert/strict';

import config from '@/app.config';

import { checkAndroidProject } from './prebuild/checkAndroidProject';
import { checkIosProject } from './prebuild/checkIosProject';

// Reads the projects that `expo prebuild` wrote to ios/ and android/, with the same APP_VARIANT.

async function checkPrebuild(): Promise<void> {
  const { name, scheme, ios } = config;
  assert(typeof scheme === 'string', 'app.config.ts must set one scheme');
  assert(ios?.bundleIdentifier, 'app.config.ts must set ios.bundleIdentifier');
  checkIosProject(name.replaceAll(' ', ''), ios.bundleIdentifier, scheme);
  await checkAndroidProject(scheme);
  console.log(`${ios.bundleIdentifier}: widgets, entitlements and permissions are as expected`);
}

void checkPrebuild();
