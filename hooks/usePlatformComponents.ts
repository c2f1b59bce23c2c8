import { type ComponentType, createContext, use } from 'react';

import type { DatePickerProps } from './platformComponents/datePickerProps';
import type { EditorViewProps } from './platformComponents/editorViewProps';

/** Native views that the entry point supplies, as it does services. */
export interface PlatformComponents {
  EditorView: ComponentType<EditorViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const PlatformComponentsContext = createContext<PlatformComponents | null>(null);

export function usePlatformComponents(): PlatformComponents {
  const components = use(PlatformComponentsContext);
  if (!components) {
    throw new Error('usePlatformComponents requires a PlatformComponentsContext provider');
  }
  return components;
}
