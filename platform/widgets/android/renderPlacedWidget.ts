import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';
import { z } from 'zod';

import { toLocalDate } from '@/models/localDate';
import { WIDGET_NAMES, type WidgetPrompt, type WidgetSnapshot } from '@/models/widgetSnapshot';
import { getPromptText } from '@/services/widgets/buildWidgetSnapshot';
import { selectWidgetContent } from '@/services/widgets/selectWidgetContent';
import { renderWidgetLayout } from '@/widgets/android/renderWidgetLayout';

import { readStoryId } from './widgetFiles';

const widgetNameSchema = z.enum(WIDGET_NAMES);

/** Lays out one widget on the home screen for today's date, its size and its chosen story. */
export async function renderPlacedWidget(
  snapshot: WidgetSnapshot | null,
  widgetInfo: WidgetInfo,
): Promise<WidgetRepresentation> {
  if (!snapshot) {
    const prompt: WidgetPrompt = { ...getPromptText('noSnapshot'), icon: 'open' };
    return renderWidgetLayout({ type: 'prompt', prompt }, 'classic', widgetInfo);
  }
  const content = selectWidgetContent(snapshot, widgetNameSchema.parse(widgetInfo.widgetName), {
    today: toLocalDate(Date.now()),
    storyId: await readStoryId(widgetInfo.widgetId),
  });
  return renderWidgetLayout(content, snapshot.themeId, widgetInfo);
}
