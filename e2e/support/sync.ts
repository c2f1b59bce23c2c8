import { paths } from '@/utils/routes';

import { closeSheet, getButton } from './controls';
import { collectErrors, expect, openApp, setDevOptions, test as previewTest } from './preview';

/** `otherPage` is a second device. Pass a random `account` option to isolate a test's cloud. */
export const test = previewTest.extend({
  otherPage: async ({ browser }, runTest) => {
    const page = await browser.newPage();
    const errors = collectErrors(page);
    await runTest(page);
    await page.close();
    expect(errors).toEqual([]);
  },
});

/** Opens Settings with the `options` of `openApp`, and waits until the first sync has ended. */
export async function openSyncedApp(page, options) {
  await openApp(page, paths.settings, options);
  await getButton(page, /^Turn on sync,/).click();
  await getButton(page, 'Turn on sync').click();
  await expect(getButton(page, 'Sync now')).toHaveAttribute('aria-busy', 'false');
  await closeSheet(page);
}

/** A reconnection starts a sync without leaving the open screen. */
export async function reconnectDevice(page) {
  await setDevOptions(page, { network: 'offline' });
  await setDevOptions(page, { network: 'online' });
}
