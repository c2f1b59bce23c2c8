import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import { renderPlacedWidget } from './renderPlacedWidget';
import { deleteStoryId, readSnapshot } from './widgetFiles';

/** Runs headless, without AppRoot or the database. Taps are handled natively and never reach it. */
export async function handleWidgetTask({
  widgetAction,
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED') deleteStoryId(widgetInfo.widgetId);
  else renderWidget(await renderPlacedWidget(await readSnapshot(), widgetInfo));
}
