import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { THEME_IDS } from '@/models/theme';
import { createPhotoDirectory } from '@/platform/photos/createPhotoDirectory';
import { platformComponents } from '@/platform/platformComponents';

import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { BrowserEditorView } from './browser/BrowserEditorView';
import { emulateFontScale } from './browser/emulateFontScale';
import { keepCoveredScreenLayout } from './browser/keepCoveredScreenLayout';
import { openBrowserPhotoDirectory } from './browser/openBrowserPhotoDirectory';
import { createDevServices } from './createDevServices';
import { devOptions, getLaunchParameter } from './devOptions';
import { registerDevMenu } from './registerDevMenu';
import { seedScenario, selectScenario } from './scenarios';

const isBrowser = Platform.OS === 'web';

export async function createDevApp(): Promise<ComponentType> {
  const scenarioName = await selectScenario();
  const openPhotoDirectory = isBrowser ? openBrowserPhotoDirectory : createPhotoDirectory;
  const photoDirectory = await openPhotoDirectory(`${scenarioName}-photos`);
  const services = await createDevServices(scenarioName, photoDirectory);
  const components = isBrowser
    ? { EditorView: BrowserEditorView, DatePicker: BrowserDatePicker }
    : platformComponents;

  await services.settingsStore.loadSettings();
  const themeId = getLaunchParameter('theme', THEME_IDS);
  if (themeId) await services.settingsStore.updateSettings({ themeId });
  if (devOptions.getState().database === 'working') {
    await seedScenario(scenarioName, services, photoDirectory);
  }
  if (isBrowser) keepCoveredScreenLayout();
  else await registerDevMenu();
  const fontScale = getLaunchParameter('fontScale', ['1.3', '1.5', '2']);
  if (fontScale) emulateFontScale(Number(fontScale));

  // For Playwright, to change screens without a reload and to set up states that no screen creates.
  Object.assign(globalThis, { pushRoute: router.push, devDatabase: services.database });

  return function DevApp() {
    return <AppRoot services={services} components={components} />;
  };
}
