import type { ClickActionProps } from 'react-native-android-widget';

import type { WidgetColors } from '@/models/widgetColors';
import type { WidgetFamily } from '@/models/widgetSnapshot';

export const WIDGET_PADDING = 14;

/** In dp. The launcher decides it, and the user can resize a widget. */
export interface WidgetSize {
  width: number;
  height: number;
}

export interface LayoutProps extends WidgetSize {
  colors: WidgetColors;
  family: WidgetFamily;
  /** True below the height that the full layout needs, as on a launcher in landscape. */
  isCompact: boolean;
}

export function getClickAction(url: string | undefined): ClickActionProps {
  return url
    ? { clickAction: 'OPEN_URI', clickActionData: { uri: url } }
    : { clickAction: 'OPEN_APP' };
}
