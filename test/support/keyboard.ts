import { act } from 'expo-router/testing-library';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Calls the app's listeners for a keyboard event, which the library's mock only records. */
export function emitKeyboardEvent(eventName, height = 0) {
  const calls = KeyboardEvents.addListener.mock.calls.filter(([name]) => name === eventName);
  act(() => calls.forEach(([, listener]) => listener({ height })));
}
