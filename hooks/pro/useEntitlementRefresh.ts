import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { watchEntitlement } from '@/services/purchases/entitlement';

/** Keeps `isPro` equal to the store's entitlement while the app runs. */
export function useEntitlementRefresh(): void {
  const services = useServices();
  useEffect(() => watchEntitlement(services), [services]);
}
