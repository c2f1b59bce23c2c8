import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

/** The database runs one query at a time, so the first screen's queries precede the engine's. */
export const SYNC_START_DELAY_MS = 1000;

/** Runs the sync engine from shortly after start-up until the app unmounts. */
export function useAutomaticSync(): void {
  const { syncEngine } = useServices();

  useEffect(() => {
    const timer = setTimeout(syncEngine.start, SYNC_START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      void syncEngine.stop();
    };
  }, [syncEngine]);
}
