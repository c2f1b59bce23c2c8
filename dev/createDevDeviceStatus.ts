import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { createDeviceStatus } from '@/platform/createDeviceStatus';
import type { DeviceState, DeviceStatus } from '@/services/deviceStatus';

import { createBrowserDeviceStatus } from './browser/createBrowserDeviceStatus';
import { devOptions } from './devOptions';

/** Returns the device's status with the `network` and `power` dev options applied. */
export function createDevDeviceStatus(): DeviceStatus {
  const deviceStatus = Platform.OS === 'web' ? createBrowserDeviceStatus() : createDeviceStatus();

  function getState(): DeviceState {
    const state = deviceStatus.getState();
    const { network, power } = devOptions.getState();
    return {
      ...state,
      isOnline: state.isOnline && network === 'online',
      isLowPower: state.isLowPower || power === 'low',
    };
  }

  const store = createStore(getState);
  deviceStatus.subscribe(() => store.setState(getState));
  devOptions.subscribe(() => store.setState(getState));
  return store;
}
