import { resolveScheme } from 'expo-linking';

import type { WidgetService } from '@/services/widgets/widgetService';

import { publishIosSnapshot } from './ios/publishIosSnapshot';

export function createWidgetService(): WidgetService {
  return { urlScheme: resolveScheme({}), publishSnapshot: publishIosSnapshot };
}
