import { createStore } from 'zustand/vanilla';

import type { DeviceState, DeviceStatus } from '@/services/deviceStatus';

export function createBrowserDeviceStatus(): DeviceStatus {
  const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');
  const locale = new Intl.Locale(navigator.language) as Intl.Locale & {
    getWeekInfo: () => { firstDay: number };
  };
  const getState = (): DeviceState => ({
    isForeground: !document.hidden,
    isOnline: navigator.onLine,
    isLowPower: false,
    isScreenReaderEnabled: false,
    firstWeekday: locale.getWeekInfo().firstDay % 7,
    isReducedMotion: reducedMotionQuery.matches,
  });

  const store = createStore(getState);
  const refreshState = (): void => store.setState(getState);
  reducedMotionQuery.addEventListener('change', refreshState);
  document.addEventListener('visibilitychange', refreshState);
  addEventListener('online', refreshState);
  addEventListener('offline', refreshState);
  return store;
}
