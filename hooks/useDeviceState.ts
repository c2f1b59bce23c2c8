import { useStore } from 'zustand';

import type { DeviceState } from '@/services/deviceStatus';

import { useServices } from './useServices';

export function useDeviceState<Value>(selectValue: (state: DeviceState) => Value): Value {
  return useStore(useServices().deviceStatus, selectValue);
}
