import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';

import { WIDGET_NAMES, type WidgetSnapshot } from '@/models/widgetSnapshot';

import { renderPlacedWidget } from './renderPlacedWidget';
import { writeSnapshot } from './widgetFiles';

export async function publishAndroidSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  await writeSnapshot(snapshot);
  for (const widgetName of WIDGET_NAMES) {
    // requestWidgetUpdate would neither wait for renderWidget nor report its failure.
    for (const { widgetId } of await getWidgetInfo(widgetName)) {
      await requestWidgetUpdateById({
        widgetName,
        widgetId,
        renderWidget: (widgetInfo) => renderPlacedWidget(snapshot, widgetInfo),
      });
    }
  }
}
