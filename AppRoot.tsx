// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { type PlatformComponents, PlatformComponentsContext } from '@/hooks/usePlatformComponents';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';

void preventAutoHideAsync();

const routeContext = require.context('./app');

interface AppRootProps {
  services: Services;
  components: PlatformComponents;
}

export function AppRoot({ services, components }: AppRootProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <PlatformComponentsContext value={components}>
        <ExpoRoot context={routeContext} />
      </PlatformComponentsContext>
    </ServicesContext>
  );
}
