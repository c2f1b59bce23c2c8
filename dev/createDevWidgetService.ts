import { Platform } from 'react-native';

import { createWidgetService } from '@/platform/widgets/createWidgetService';
import type { WidgetService } from '@/services/widgets/widgetService';

/** A phone gets real widgets that show the scenario. A browser has no home screen to update. */
export function createDevWidgetService(): WidgetService {
  if (Platform.OS !== 'web') return createWidgetService();
  return { urlScheme: 'benchlight-dev', publishSnapshot: async () => undefined };
}
