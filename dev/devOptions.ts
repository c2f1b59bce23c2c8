import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** The switches of the stand-ins. The first value of each is its default. */
export const DEV_OPTION_VALUES = {
  network: ['online', 'offline'],
  power: ['normal', 'low'],
  photoPermission: ['granted', 'denied'],
  database: ['working', 'failing'],
  disk: ['working', 'slow', 'full'],
  store: ['working', 'slow', 'failing', 'pending', 'cancelled', 'lapsed', 'freeTrial'],
  summary: ['working', 'slow', 'failing', 'rateLimited', 'unconfigured'],
  cloud: [
    'available',
    'signedOut',
    'unreachable',
    'slow',
    'full',
    'refusingPhotos',
    'otherAccount',
  ],
} as const;

export type DevOptions = {
  [Name in keyof typeof DEV_OPTION_VALUES]: (typeof DEV_OPTION_VALUES)[Name][number];
};

const launchParameters = new URLSearchParams(Platform.OS === 'web' ? location.search : '');

/** Returns the query parameter `name` of the URL that the preview opened with, if it is valid. */
export function getLaunchParameter<Value extends string>(
  name: string,
  validValues: readonly Value[],
): Value | undefined {
  return validValues.find((value) => value === launchParameters.get(name));
}

export const devOptions = createStore<DevOptions>(() => {
  const options = Object.entries(DEV_OPTION_VALUES).map(([name, values]) => [
    name,
    getLaunchParameter(name, values) ?? values[0],
  ]);
  return Object.fromEntries(options);
});

// For the browser console and for Playwright: setDevOptions({ network: 'offline' }).
Object.assign(globalThis, { setDevOptions: devOptions.setState });
