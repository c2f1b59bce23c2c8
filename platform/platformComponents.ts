import type { PlatformComponents } from '@/hooks/usePlatformComponents';

import { NativeDatePicker } from './datePicker/NativeDatePicker';
import { NativeEditorView } from './editor/NativeEditorView';

export const platformComponents: PlatformComponents = {
  EditorView: NativeEditorView,
  DatePicker: NativeDatePicker,
};
