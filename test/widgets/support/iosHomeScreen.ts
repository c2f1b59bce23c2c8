import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { once } from 'es-toolkit';

/** The app group's storage: the layout string and the timeline of each widget, by name. */
const mockWidgets = new Map();

jest.mock('expo-widgets', () => ({
  widgetsDirectory: `${jest.requireActual('expo-file-system').Paths.document.uri}appGroup/`,
  createWidget: (name, layout) => ({
    updateTimeline: (timeline) => mockWidgets.set(name, { layout, timeline }),
  }),
}));

const BUNDLE_DIRECTORY = resolve('node_modules/expo-widgets/bundle');

/** The substitutions of expo-widgets' own Metro build, which takes 25 s. Null is an empty module. */
const STUB_NAMES = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
  'react-native-reanimated': null,
  'react-native-worklets': null,
};

function requireStub(moduleName) {
  const stubName = STUB_NAMES[moduleName];
  return stubName ? jest.requireActual(`${BUNDLE_DIRECTORY}/${stubName}`) : {};
}

/** The extension's JavaScript runtime, in a context that has none of the app's modules. */
const getRuntime = once(() => {
  const script = execFileSync('node_modules/.bin/esbuild', [
    `${BUNDLE_DIRECTORY}/index.ts`,
    '--bundle',
    '--format=cjs',
    '--jsx=automatic',
    '--log-level=error',
    '--define:__DEV__=false',
    ...Object.keys(STUB_NAMES).map((moduleName) => `--external:${moduleName}`),
  ]);
  const runtime = createContext();
  runInContext(`(require) => {${script}}`, runtime)(requireStub);
  return runtime;
});

export function getIosTimelines() {
  return [...mockWidgets.values()].map(({ timeline }) => timeline);
}

/** Evaluates the stored layout string with the timeline entry that is current. */
export function renderIosWidget(name, { family, colorScheme, props, ...environment }) {
  const { layout, timeline } = mockWidgets.get(name);
  const runtime = getRuntime();
  runtime.__expoWidgetLayout = runInContext(`(${layout})`, runtime);
  const currentEntry = timeline.findLast(({ date }) => date <= Date.now());
  const widgetFamily = family === 'small' ? 'systemSmall' : 'systemMedium';
  return runtime.__expoWidgetRender(props ?? currentEntry.props, {
    widgetFamily,
    colorScheme,
    ...environment,
  });
}
