import { useEffect } from 'react';

import { runMaintenance } from '@/services/deletion/runMaintenance';

import { useServices } from './useServices';
import { useToday } from './useToday';

const MAINTENANCE_DELAY_MS = 5000;

/** Purges expired deletions and unused files some seconds after start-up, and again each day. */
export function useMaintenance(): void {
  const services = useServices();
  const today = useToday();

  useEffect(() => {
    const timer = setTimeout(() => {
      // The user did not start this and cannot act on a failure, which only keeps data for longer.
      Promise.all([runMaintenance(services), services.archiveService.deleteStaleFiles()]).catch(
        (error: unknown) => console.warn('Maintenance failed', error),
      );
    }, MAINTENANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [services, today]);
}
