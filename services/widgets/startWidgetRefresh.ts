import { debounce, isEqual } from 'es-toolkit';

import type { Formatter } from '@/models/formatter';
import type { WidgetSnapshot } from '@/models/widgetSnapshot';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/utils/createEmitter';

import { buildWidgetSnapshot } from './buildWidgetSnapshot';
import { readWidgetJournal } from './readWidgetJournal';

export const REFRESH_DELAY_MS = 2000;

/** Publishes a snapshot after start-up and after each change, until the result is called. */
export function startWidgetRefresh(
  services: Services,
  formatter: Formatter,
  reportError: (error: unknown) => void,
): Unsubscribe {
  const { database, settingsStore, photoStorage, deviceStatus, widgetService } = services;
  let publishedSnapshot: WidgetSnapshot | null = null;
  let hasPendingChange = false;
  let isRefreshing = false;

  async function publishSnapshot(): Promise<void> {
    const settings = settingsStore.getSettings();
    const journal = await readWidgetJournal(services, settings.lastProjectId);
    const { urlScheme } = widgetService;
    const snapshot = buildWidgetSnapshot({ journal, settings, formatter, urlScheme });
    if (!isEqual(snapshot, publishedSnapshot)) await widgetService.publishSnapshot(snapshot);
    publishedSnapshot = snapshot;
  }

  /** One refresh runs at a time, so an older snapshot never overwrites a newer one. */
  async function refreshWidgets(): Promise<void> {
    if (isRefreshing) return;
    isRefreshing = true;
    while (hasPendingChange) {
      hasPendingChange = false;
      try {
        await publishSnapshot();
      } catch (error) {
        publishedSnapshot = null;
        reportError(error);
      }
    }
    isRefreshing = false;
  }

  const refreshAfterDelay = debounce(refreshWidgets, REFRESH_DELAY_MS);

  function requestRefresh(): void {
    hasPendingChange = true;
    // Timers pause in the background, which is when the widgets are visible.
    if (deviceStatus.getState().isForeground) refreshAfterDelay();
    else void refreshWidgets();
  }

  const subscriptions = [
    database.subscribe((topic) => {
      if (topic === 'records') requestRefresh();
    }),
    settingsStore.subscribe(requestRefresh),
    photoStorage.subscribe(requestRefresh),
    // Flushes a pending change on leaving the app, and retries a refresh that failed.
    deviceStatus.subscribe(() => {
      if (hasPendingChange || !publishedSnapshot) requestRefresh();
    }),
  ];
  requestRefresh();

  return () => {
    hasPendingChange = false;
    refreshAfterDelay.cancel();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
