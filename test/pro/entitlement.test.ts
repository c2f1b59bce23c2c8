import { setImmediate as flushPromises } from 'node:timers/promises';

import { entries } from '@/services/database/schema/records';
import { createProject } from '@/services/journal/projects';
import { saveEntry } from '@/services/journal/saveEntry';
import {
  refreshEntitlement,
  submitStoreRequest,
  watchEntitlement,
} from '@/services/purchases/entitlement';
import { createProTestServices, createTestServices } from '@/test/support/createTestServices';
import { buildEntitlement } from '@/test/support/fakes/fakePurchaseService';
import {
  buildDraft,
  buildProjectInput,
  insertProject,
  readTable,
} from '@/test/support/journalBuilders';

const BUY_REQUEST = { type: 'buy', plan: 'yearly' } as const;

let services;

function isPro() {
  return services.settingsStore.getSettings().isPro;
}

describe('a free user', () => {
  beforeEach(() => {
    services = createTestServices();
  });

  test('stays free after a failed purchase', async () => {
    services.purchaseService.buyOffer.mockRejectedValue(new Error('Payment declined'));

    await expect(submitStoreRequest(services, BUY_REQUEST)).rejects.toThrow('Payment declined');

    expect(isPro()).toBe(false);
  });

  test.each(['pending', 'cancelled'])('stays free after a %s purchase', async (status) => {
    services.purchaseService.buyOffer.mockResolvedValue({ status });

    await submitStoreRequest(services, BUY_REQUEST);

    expect(isPro()).toBe(false);
  });

  test('keeps a purchase that completes during an older query', async () => {
    services.purchaseService.getEntitlement.mockImplementation(async () => {
      await submitStoreRequest(services, BUY_REQUEST);
      return null;
    });

    await refreshEntitlement(services);

    expect(isPro()).toBe(true);
  });

  test('receives an existing subscription at launch', async () => {
    services.purchaseService.setEntitlement(buildEntitlement());

    watchEntitlement(services);
    await flushPromises();

    expect(isPro()).toBe(true);
  });

  test.each(['isForeground', 'isOnline'])(
    'receives a subscription when %s becomes true',
    async (key) => {
      services.deviceStatus.setState({ [key]: false });
      watchEntitlement(services);
      await flushPromises();
      services.purchaseService.getEntitlement.mockResolvedValue(buildEntitlement());

      services.deviceStatus.setState({ [key]: true });
      await flushPromises();

      expect(isPro()).toBe(true);
    },
  );
});

describe('a Pro user', () => {
  beforeEach(async () => {
    services = await createProTestServices();
  });

  test('keeps Pro when the query fails', async () => {
    services.purchaseService.getEntitlement.mockRejectedValue(new Error('Store unavailable'));

    await expect(refreshEntitlement(services)).rejects.toThrow('Store unavailable');

    expect(isPro()).toBe(true);
  });

  test('keeps Pro offline, whatever the cache of the store says', async () => {
    services.deviceStatus.setState({ isOnline: false });
    services.purchaseService.setEntitlement(null);

    await refreshEntitlement(services);

    expect(isPro()).toBe(true);
  });

  test('keeps Pro past expiresAt during a grace period', async () => {
    services.purchaseService.setEntitlement(buildEntitlement({ expiresAt: Date.now() - 1 }));

    await refreshEntitlement(services);

    expect(isPro()).toBe(true);
  });
});

describe('a user with two projects whose Pro has lapsed', () => {
  let secondProject;
  let tier;

  beforeEach(async () => {
    services = await createProTestServices();
    await insertProject(services.database);
    secondProject = await insertProject(services.database, { name: 'Canoe' });
    services.purchaseService.setEntitlement(null);
    await refreshEntitlement(services);
    tier = services.settingsStore.getSettings();
  });

  test('cannot add a project', async () => {
    const creation = createProject(services.database, tier, buildProjectInput());

    await expect(creation).rejects.toMatchObject({ code: 'proRequired' });
  });

  test('can add an entry to the second project', async () => {
    const draft = buildDraft({ projectId: secondProject.id, text: 'Glued rib 4' });

    await saveEntry(services.database, tier, draft);

    expect(await readTable(services.database, entries)).toMatchObject([
      { projectId: secondProject.id },
    ]);
  });
});
