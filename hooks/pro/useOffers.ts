import { useQuery } from '@tanstack/react-query';

import { useDeviceState } from '@/hooks/useDeviceState';
import { useServices } from '@/hooks/useServices';
import { type Offer, PRO_PLANS } from '@/models/purchases';

export type OffersState =
  | { status: 'loading' }
  | { status: 'offline' }
  | { status: 'failed'; retryQuery: () => void }
  | { status: 'loaded'; offers: Offer[] };

export function useOffers(): OffersState {
  const { purchaseService } = useServices();
  const isOnline = useDeviceState((state) => state.isOnline);
  const { data, isError, refetch } = useQuery({
    queryKey: ['offers'],
    queryFn: async () => {
      const offers = await purchaseService.getOffers();
      if (offers.length === 0) throw new Error('getOffers returned no offers');
      return PRO_PLANS.flatMap((plan) => offers.filter((offer) => offer.plan === plan));
    },
    enabled: isOnline,
    // Prices and trial eligibility can change, so each visit queries the store again.
    gcTime: 0,
  });

  if (!isOnline) return { status: 'offline' };
  if (data) return { status: 'loaded', offers: data };
  return isError ? { status: 'failed', retryQuery: () => void refetch() } : { status: 'loading' };
}
