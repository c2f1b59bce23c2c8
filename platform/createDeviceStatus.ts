import { addLowPowerModeListener, isLowPowerModeEnabledAsync } from 'expo-battery';
import { getCalendars } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AccessibilityInfo, AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_DEVICE_STATE, type DeviceState } from '@/services/deviceStatus';

/** The listeners last as long as the process, so none is removed. */
export function createDeviceStatus(): StoreApi<DeviceState> {
  const store = createStore<DeviceState>(() => ({
    ...DEFAULT_DEVICE_STATE,
    isForeground: AppState.currentState !== 'background',
  }));

  const setLowPower = (isLowPower: boolean): void => store.setState({ isLowPower });
  const setReducedMotion = (isReducedMotion: boolean): void => store.setState({ isReducedMotion });
  const setScreenReaderEnabled = (isScreenReaderEnabled: boolean): void =>
    store.setState({ isScreenReaderEnabled });
  const setNetworkState = ({ isConnected }: NetworkState): void =>
    store.setState({ isOnline: isConnected !== false });

  // A value that cannot be read keeps its previous state.
  function refreshState(): void {
    // Both platforms number Sunday as 1.
    store.setState({ firstWeekday: (getCalendars()[0].firstWeekday ?? 1) - 1 });
    void Promise.allSettled([
      isLowPowerModeEnabledAsync().then(setLowPower),
      AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion),
      AccessibilityInfo.isScreenReaderEnabled().then(setScreenReaderEnabled),
      getNetworkStateAsync().then(setNetworkState),
    ]);
  }

  addLowPowerModeListener(({ lowPowerMode }) => setLowPower(lowPowerMode));
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
  AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReaderEnabled);
  addNetworkStateListener(setNetworkState);
  AppState.addEventListener('change', (appState) => {
    store.setState({ isForeground: appState === 'active' });
    // Android delivers no power events in the background.
    if (appState === 'active') refreshState();
  });
  refreshState();

  return store;
}
