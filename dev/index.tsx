import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { registerWidgetEntryPoints } from '@/platform/widgets/registerWidgetEntryPoints';

import { loadCanvasKit } from './browser/loadCanvasKit';

const DevApp = lazy(async () => {
  // CanvasKit must load before any module imports Skia.
  if (Platform.OS === 'web') await loadCanvasKit();
  const { createDevApp } = await import('./createDevApp');
  return { default: await createDevApp() };
});

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
registerWidgetEntryPoints();
