import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { SyncStatus } from '@/models/sync';

import { describeSyncStatus, type SyncDescription } from './describeSyncStatus';
import { getCloudTerms } from './getCloudTerms';

const CLOCK_INTERVAL_MS = millisecondsInMinute / 2;

/** Returns the engine's status and its text, whose relative time follows the clock. */
export function useSyncStatus(): { status: SyncStatus; description: SyncDescription } {
  const status = useStore(useServices().syncEngine.status);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return { status, description: describeSyncStatus(status, getCloudTerms(), now) };
}
