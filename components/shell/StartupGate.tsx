import { useQuery } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { fontAssets } from '@/constants/fontAssets';
import { useServices } from '@/hooks/useServices';

import { FatalErrorScreen } from './FatalErrorScreen';

/** Holds the splash screen until the fonts, the stored theme and the database are ready. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { database, settingsStore } = useServices();
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: async () => {
      const tasks = [loadFonts(fontAssets), settingsStore.loadSettings(), database.open()];
      // The error screen needs the fonts and the theme, so every task finishes before a failure.
      await Promise.allSettled(tasks);
      return Promise.all(tasks);
    },
  });

  useEffect(() => {
    if (!startup.isPending) hideSplashScreen();
  }, [startup.isPending]);

  if (startup.isSuccess) return children;
  if (startup.errorUpdateCount === 0) return null;
  return <FatalErrorScreen kind="startupError" onRetry={startup.refetch} />;
}
