import type { ColorScheme } from '@/models/theme';
import type { WidgetColors } from '@/models/widgetColors';
import type { WidgetContent, WidgetFamily } from '@/models/widgetSnapshot';

/** Each URI is a file in the app group, because the extension cannot read the app's own files. */
export interface WidgetLayoutProps {
  content: WidgetContent;
  colorsByScheme: Record<ColorScheme, WidgetColors>;
  /** Keyed by photo id. */
  photoUris: Record<string, string>;
  /** Absent for Classic. */
  stillUris?: Record<WidgetFamily, string>;
}
