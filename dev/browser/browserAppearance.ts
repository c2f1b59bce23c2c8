import type { NativeAppearance } from '@/services/nativeAppearance';

/** react-native-web has no `Appearance.setColorScheme`. CSS themes the browser's own controls. */
export const browserAppearance: NativeAppearance = {
  setColorScheme: (colorScheme) => {
    document.documentElement.style.colorScheme = colorScheme === 'dark' ? 'dark' : 'light dark';
  },
};
