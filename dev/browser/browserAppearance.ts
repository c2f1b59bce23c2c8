import { noop } from 'es-toolkit';

import type { NativeAppearance } from '@/services/nativeAppearance';

/**
 * react-native-web has no `Appearance.setColorScheme`. CSS `color-scheme` is no substitute, because
 * it makes the editor's transparent iframe opaque.
 */
export const browserAppearance: NativeAppearance = { setColorScheme: noop };
