// Only third-party modules that need native code or native layout are mocked.

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// renderRouter installs Reanimated's legacy mock, which lacks current hooks.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-webview', () => require('./mocks/webView'));
jest.mock('@gorhom/bottom-sheet', () => require('./mocks/bottomSheet'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

require('react-native-reanimated').setUpTests();

const PHONE_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };

beforeEach(() => {
  require('react-native').Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE });
});
