import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { Settings } from '@/models/settings';

import { useServices } from './useServices';

/** `selectValue` must return a primitive or a stored reference. */
export function useSettings<Value>(selectValue: (settings: Settings) => Value): Value {
  const { settingsStore } = useServices();
  return useSyncExternalStore(settingsStore.subscribe, () =>
    selectValue(settingsStore.getSettings()),
  );
}

/** A failure to persist the change is shown as a toast. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settingsStore } = useServices();
  return useMutation({ mutationFn: settingsStore.updateSettings }).mutate;
}
