import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { AppRegistry, Platform } from 'react-native';
import { v4 as generateUuid, validate as isUuid } from 'uuid';

import { REFRESH_DELAY_MS } from '@/services/widgets/startWidgetRefresh';
import { advanceTime } from '@/test/support/renderApp';

import './support/mockNativeModules';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

function loadProductionEntry() {
  // Metro provides require.context. Jest creates one require per module, so it must be inherited.
  const requirePrototype = Object.getPrototypeOf(require);
  requirePrototype.context = getMockContext;
  try {
    jest.requireActual('@/index');
  } finally {
    delete requirePrototype.context;
  }
}

async function launchApp() {
  const App = new Map(registerComponent.mock.calls).get('main')();
  render(<App />);
  await advanceTime();
  await advanceTime();
  await advanceTime();
}

beforeAll(() => {
  // Hermes has no Web Crypto API.
  delete globalThis.crypto;
  jest.useFakeTimers();
  loadProductionEntry();
});

test('loading the entry registers everything that the platform can start', () => {
  const registrations = [...registerComponent.mock.calls, ...registerHeadlessTask.mock.calls];

  expect(registrations.map(([name]) => name)).toEqual(
    Platform.select({
      ios: ['main'],
      android: ['main', 'RNWidgetConfigurationScreen', 'RNWidgetBackgroundTask'],
    }),
  );
});

test('loading the entry installs the random source for record ids', () => {
  expect(isUuid(generateUuid())).toBe(true);
});

test('a first launch shows the empty Projects screen', async () => {
  await launchApp();

  expect(screen.getByText('Start your first project')).toBeOnTheScreen();
});

test('the background tasks of a launch log no failure', async () => {
  const logWarning = jest.spyOn(console, 'warn');
  await launchApp();

  await advanceTime(2 * REFRESH_DELAY_MS);

  expect(logWarning).not.toHaveBeenCalled();
});
