import type { StoreApi } from 'zustand/vanilla';

export interface DeviceState {
  isForeground: boolean;
  isOnline: boolean;
  isLowPower: boolean;
  isReducedMotion: boolean;
  isScreenReaderEnabled: boolean;
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekday: number;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  isForeground: true,
  isOnline: true,
  isLowPower: false,
  isReducedMotion: false,
  isScreenReaderEnabled: false,
  firstWeekday: 0,
};

/** A read-only store that follows the device while the app runs. */
export type DeviceStatus = Omit<StoreApi<DeviceState>, 'setState'>;
