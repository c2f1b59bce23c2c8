import { AppRegistry } from 'react-native';

import { WIDGET_NAMES } from '@/models/widgetSnapshot';
import { registerWidgetEntryPoints } from '@/platform/widgets/registerWidgetEntryPoints';

/** The trees that the native module last received, by widget id. */
const mockDrawings = new Map();
const mockGetWidgetInfo = async (name) => [buildWidgetInfo(name)];

jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: (name) => mockGetWidgetInfo(name),
    drawWidgetById: (trees, _name, widgetId) => mockDrawings.set(widgetId, trees),
    finishWidgetConfiguration: jest.fn(),
  },
}));

/** One widget of each kind is on the home screen. */
export function buildWidgetInfo(widgetName, size = {}) {
  return {
    widgetName,
    widgetId: WIDGET_NAMES.indexOf(widgetName),
    width: 338,
    height: 158,
    ...size,
  };
}

export function getAndroidDrawing(name, colorScheme = 'light') {
  return mockDrawings.get(buildWidgetInfo(name).widgetId)[colorScheme];
}

/** Returns what the app registers for Android to start. */
export function getAndroidEntryPoints() {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  registerWidgetEntryPoints();
  return {
    runHeadlessTask: registerTask.mock.lastCall[1](),
    ConfigurationScreen: registerComponent.mock.lastCall[1](),
  };
}

/** Runs the headless task, as Android does for a periodic update. */
export async function renderAndroidWidget(name, { family, colorScheme, ...size }) {
  const widgetInfo = buildWidgetInfo(name, { ...(family === 'small' && { width: 158 }), ...size });
  await getAndroidEntryPoints().runHeadlessTask({ ...widgetInfo, widgetAction: 'WIDGET_UPDATE' });
  return getAndroidDrawing(name, colorScheme);
}
