import { isEqual } from 'es-toolkit';

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/models/settings';
import { createEmitter, type Unsubscribe } from '@/utils/createEmitter';
import { parseJson } from '@/utils/parseJson';

/** The part of AsyncStorage that the store uses. */
interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface SettingsStore {
  loadSettings: () => Promise<void>;
  getSettings: () => Settings;
  /** Applies `changes` synchronously and resolves once they are persisted. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createSettingsStore(storage: KeyValueStorage, storageKey: string): SettingsStore {
  const changeEvents = createEmitter();
  let settings = DEFAULT_SETTINGS;

  return {
    loadSettings: async () => {
      const json = await storage.getItem(storageKey);
      settings = parseJson(settingsSchema, json ?? '{}') ?? DEFAULT_SETTINGS;
      changeEvents.emit();
    },
    getSettings: () => settings,
    updateSettings: async (changes) => {
      const updatedSettings = { ...settings, ...changes };
      if (isEqual(updatedSettings, settings)) return;
      settings = updatedSettings;
      changeEvents.emit();
      await storage.setItem(storageKey, JSON.stringify(settings));
    },
    subscribe: changeEvents.subscribe,
  };
}
