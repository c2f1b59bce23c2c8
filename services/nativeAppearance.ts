/** The appearance of what the system draws for the app: keyboards, pickers, menus and dialogs. */
export interface NativeAppearance {
  /** `unspecified` follows the device's setting. */
  setColorScheme: (colorScheme: 'dark' | 'unspecified') => void;
}
