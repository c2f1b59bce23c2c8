import { once } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPlatformServices } from '@/platform/createPlatformServices';
import { platformComponents } from '@/platform/platformComponents';
import { registerWidgetEntryPoints } from '@/platform/widgets/registerWidgetEntryPoints';

import { AppRoot } from './AppRoot';

// Created on first render, because Android also loads this file for headless tasks.
const getServices = once(createPlatformServices);

registerRootComponent(() =>
  createElement(AppRoot, { services: getServices(), components: platformComponents }),
);
registerWidgetEntryPoints();
