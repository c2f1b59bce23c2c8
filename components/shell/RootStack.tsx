import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { durations } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/useTheme';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useOpenSheetCount } from '@/hooks/useSheetPresentation';
import { getNewEntryPath, type NewEntryParameters } from '@/utils/routes';

import { StackScene } from './StackScene';

// Editors are cards, not native modals, which would cover the sheets that the root hosts.
const EDITOR_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

const REDUCED_MOTION_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  animationDuration: durations.short,
};

const OPTIONS_BY_ROUTE: Record<string, NativeStackNavigationOptions> = {
  'project/new': EDITOR_OPTIONS,
  'project/[projectId]/edit': EDITOR_OPTIONS,
  'entry/new': EDITOR_OPTIONS,
  'entry/[entryId]/edit': EDITOR_OPTIONS,
  'draft/[draftId]': EDITOR_OPTIONS,
  upgrade: EDITOR_OPTIONS,
  // The iOS back gesture starts only at the edge here, so that it does not compete with the deck.
  'project/[projectId]/index': { fullScreenGestureEnabled: false },
  'entry/[entryId]/photos': { animation: 'fade', gestureEnabled: false },
  search: { animation: 'fade', animationDuration: durations.medium },
};

/** Without an id, a Quick Entry link would replace an open editor that has other parameters. */
function getNewEntryScreenId(_name: string, parameters: NewEntryParameters): string {
  const { projectId, storyId, source } = parameters;
  return getNewEntryPath({ projectId, storyId, source });
}

export function RootStack(): ReactNode {
  const { palette } = useTheme();
  const isReducedMotion = useDeviceState((state) => state.isReducedMotion);
  const isSheetOpen = useOpenSheetCount((count) => count > 0);

  return (
    <View collapsable={false} aria-hidden={isSheetOpen} style={styles.container}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: { backgroundColor: palette.background },
          ...OPTIONS_BY_ROUTE[route.name],
          ...(isReducedMotion && REDUCED_MOTION_OPTIONS),
        })}
        screenLayout={({ children }) => <StackScene>{children}</StackScene>}
      >
        <Stack.Screen name="entry/new" dangerouslySingular={getNewEntryScreenId} />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
