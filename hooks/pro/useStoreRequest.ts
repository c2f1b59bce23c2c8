import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { playHaptic } from '@/hooks/playHaptic';
import { useServices } from '@/hooks/useServices';
import type { StoreResult } from '@/models/purchases';
import { type StoreRequest, submitStoreRequest } from '@/services/purchases/entitlement';

const mutationKey = ['storeRequest'];

export type StoreOutcome = StoreResult['status'] | 'buyFailed' | 'restoreFailed' | 'offline';

export function isFailedOutcome(outcome: StoreOutcome): boolean {
  return outcome === 'buyFailed' || outcome === 'restoreFailed' || outcome === 'offline';
}

interface StoreRequestState {
  /** True while a request is in progress, whichever screen submitted it. */
  isBusy: boolean;
  submitRequest: (request: StoreRequest) => void;
}

/** Buys or restores Pro, one request at a time. `onOutcome` must show the outcome to the user. */
export function useStoreRequest(onOutcome: (outcome: StoreOutcome) => void): StoreRequestState {
  const services = useServices();
  const queryClient = useQueryClient();
  const isBusy = useIsMutating({ mutationKey }) > 0;
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: async (request: StoreRequest): Promise<StoreOutcome> =>
      services.deviceStatus.getState().isOnline ? submitStoreRequest(services, request) : 'offline',
    meta: { hasInlineError: true },
    onSettled: (result, _error, { type }) => {
      const outcome: StoreOutcome = result ?? `${type}Failed`;
      if (outcome === 'subscribed') playHaptic('success');
      if (isFailedOutcome(outcome)) playHaptic('error');
      onOutcome(outcome);
    },
  });

  return {
    isBusy,
    submitRequest: (request) => {
      // The client is read directly, because a second tap can precede the next render.
      if (queryClient.isMutating({ mutationKey }) === 0) mutate(request);
    },
  };
}
