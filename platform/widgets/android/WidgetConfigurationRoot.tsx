import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import {
  type WidgetConfiguration,
  WidgetConfigurationScreen,
} from '@/components/widgets/WidgetConfigurationScreen';
import { createQueryClient } from '@/hooks/createQueryClient';
import { i18n } from '@/locales/i18n';

import { renderPlacedWidget } from './renderPlacedWidget';
import { readSnapshot, readStoryId, writeStoryId } from './widgetFiles';

/** The root of the activity that the launcher opens for Story Progress, outside AppRoot. */
export function WidgetConfigurationRoot({
  widgetInfo,
  renderWidget,
  setResult,
}: WidgetConfigurationScreenProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  async function loadConfiguration(): Promise<WidgetConfiguration> {
    return { snapshot: await readSnapshot(), storyId: await readStoryId(widgetInfo.widgetId) };
  }

  async function saveStoryId(storyId: string): Promise<void> {
    await writeStoryId(widgetInfo.widgetId, storyId);
    renderWidget(await renderPlacedWidget(await readSnapshot(), widgetInfo));
    setResult('ok');
  }

  return (
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <WidgetConfigurationScreen
            loadConfiguration={loadConfiguration}
            saveStoryId={saveStoryId}
            onCancel={() => setResult('cancel')}
          />
        </QueryClientProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
