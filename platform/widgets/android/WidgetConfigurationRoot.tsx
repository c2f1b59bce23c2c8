import { QueryClientProvider } from '@tanstack/react-query';
import { once } from 'es-toolkit';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { BackHandler } from 'react-native';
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
  // The native setResult dereferences the current activity, which is null once this one finishes.
  const [finishActivity] = useState(() => once(setResult));

  // The app may be mounted in the same runtime, where its navigator would consume Back.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      finishActivity('cancel');
      return true;
    });
    return () => subscription.remove();
  }, [finishActivity]);

  async function loadConfiguration(): Promise<WidgetConfiguration> {
    return { snapshot: await readSnapshot(), storyId: await readStoryId(widgetInfo.widgetId) };
  }

  async function saveStoryId(storyId: string): Promise<void> {
    await writeStoryId(widgetInfo.widgetId, storyId);
    renderWidget(await renderPlacedWidget(await readSnapshot(), widgetInfo));
    finishActivity('ok');
  }

  return (
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <WidgetConfigurationScreen
            loadConfiguration={loadConfiguration}
            saveStoryId={saveStoryId}
            onCancel={() => finishActivity('cancel')}
          />
        </QueryClientProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
