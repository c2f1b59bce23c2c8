import { SYNC_START_DELAY_MS } from '@/hooks/sync/useAutomaticSync';
import { createProTestServices } from '@/test/support/createTestServices';
import { advanceTime, renderApp } from '@/test/support/renderApp';
import { setDeviceState } from '@/test/support/screenActions';

/** Renders the app on a device from `createSyncDevice`, and waits for its launch sync. */
export async function renderSyncedApp({ engine, ...dependencies }, path) {
  await renderApp(await createProTestServices({ ...dependencies, syncEngine: engine }), path);
  await advanceTime(SYNC_START_DELAY_MS);
  await advanceTime();
}

export async function returnToForeground(device) {
  await setDeviceState(device, { isForeground: false });
  await setDeviceState(device, { isForeground: true });
}
