import { useEffect } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { startWidgetRefresh } from '@/services/widgets/startWidgetRefresh';

/** The user did not start a refresh and cannot act on its failure, which is retried. */
function logRefreshError(error: unknown): void {
  console.warn('The widget refresh failed', error);
}

/** Keeps the widgets current. The formatter changes with the date and the locale. */
export function useWidgetRefresh(): void {
  const services = useServices();
  const formatter = useFormatter();
  useEffect(() => startWidgetRefresh(services, formatter, logRefreshError), [services, formatter]);
}
