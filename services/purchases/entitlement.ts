import type { Entitlement, ProPlan, StoreResult } from '@/models/purchases';
import type { Services } from '@/services/services';
import type { SettingsStore } from '@/services/settings/settingsStore';
import type { Unsubscribe } from '@/utils/createEmitter';

type EntitlementServices = Pick<Services, 'purchaseService' | 'settingsStore' | 'deviceStatus'>;

export type StoreRequest = { type: 'buy'; plan: ProPlan } | { type: 'restore' };

function grantPro(settingsStore: SettingsStore, entitlement: Entitlement): Promise<void> {
  return settingsStore.updateSettings({
    isPro: true,
    proPlan: entitlement.plan,
    proExpiresAt: entitlement.expiresAt,
    proWillRenew: entitlement.willRenew,
  });
}

/** Buys or restores Pro. Any outcome other than `subscribed` leaves the settings unchanged. */
export async function submitStoreRequest(
  { purchaseService, settingsStore }: EntitlementServices,
  request: StoreRequest,
): Promise<StoreResult['status']> {
  const result =
    request.type === 'buy'
      ? await purchaseService.buyOffer(request.plan)
      : await purchaseService.restorePurchases();
  if (result.status === 'subscribed') await grantPro(settingsStore, result.entitlement);
  return result.status;
}

/** Copies the store's entitlement to the settings. It is the only function that clears `isPro`. */
export async function refreshEntitlement(services: EntitlementServices): Promise<void> {
  const { purchaseService, settingsStore, deviceStatus } = services;
  // A query that started before a purchase must not revoke that purchase.
  const wasPro = settingsStore.getSettings().isPro;
  const wasOnline = deviceStatus.getState().isOnline;

  const entitlement = await purchaseService.getEntitlement();

  if (entitlement) {
    await grantPro(settingsStore, entitlement);
  } else if (wasPro && wasOnline && deviceStatus.getState().isOnline) {
    // Only online: otherwise the store answers from a cache, which may predate a renewal.
    await settingsStore.updateSettings({ isPro: false, proExpiresAt: null, proWillRenew: null });
  }
}

/** Refreshes the entitlement now, on foreground, on reconnection and on each store update. */
export function watchEntitlement(services: EntitlementServices): Unsubscribe {
  function requestRefresh(): void {
    // The user did not start this. After a failure the last entitlement holds until the next query.
    refreshEntitlement(services).catch((error: unknown) =>
      console.warn('refreshEntitlement failed', error),
    );
  }

  const unsubscribeCallbacks = [
    services.purchaseService.subscribeToUpdates(requestRefresh),
    services.deviceStatus.subscribe(({ isForeground, isOnline }, previous) => {
      if ((isForeground && !previous.isForeground) || (isOnline && !previous.isOnline)) {
        requestRefresh();
      }
    }),
  ];
  requestRefresh();

  return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
}
