import { resolveScheme } from 'expo-linking';

import type { WidgetService } from '@/services/widgets/widgetService';

import { publishAndroidSnapshot } from './android/publishAndroidSnapshot';

/** Android. iOS has its own file, because importing its layout requires native SwiftUI views. */
export function createWidgetService(): WidgetService {
  return { urlScheme: resolveScheme({}), publishSnapshot: publishAndroidSnapshot };
}
