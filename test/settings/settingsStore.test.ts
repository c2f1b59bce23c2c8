import { DEFAULT_SETTINGS } from '@/models/settings';
import { createSettingsStore } from '@/services/settings/settingsStore';
import { createMemoryStorage } from '@/test/support/fakes/memoryStorage';

let storage;

beforeEach(() => {
  storage = createMemoryStorage();
});

async function loadStoredSettings() {
  const store = createSettingsStore(storage, 'settings');
  await store.loadSettings();
  return store.getSettings();
}

test('keeps a change across launches', async () => {
  await createSettingsStore(storage, 'settings').updateSettings({ themeId: 'forest' });

  expect((await loadStoredSettings()).themeId).toBe('forest');
});

test('resets only the invalid value', async () => {
  await storage.setItem('settings', JSON.stringify({ themeId: 'unknown', isPro: true }));

  expect(await loadStoredSettings()).toMatchObject({ themeId: 'classic', isPro: true });
});

test('uses the defaults when the stored JSON is malformed', async () => {
  await storage.setItem('settings', '{"themeId"');

  expect(await loadStoredSettings()).toEqual(DEFAULT_SETTINGS);
});
