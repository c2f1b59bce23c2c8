import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';

import { handleWidgetTask } from './android/handleWidgetTask';
import { WidgetConfigurationRoot } from './android/WidgetConfigurationRoot';

/** Call it synchronously: Android starts either entry point as soon as the bundle has run. */
export function registerWidgetEntryPoints(): void {
  registerWidgetTaskHandler(handleWidgetTask);
  registerWidgetConfigurationScreen(WidgetConfigurationRoot);
}
