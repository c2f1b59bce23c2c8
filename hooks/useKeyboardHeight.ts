import { KeyboardEvents } from 'react-native-keyboard-controller';
import { create } from 'zustand';

/**
 * The height that the keyboard has or is moving to. The library's `useKeyboardState` reports a
 * closing keyboard as open, which would make a sheet open at that height and then drop.
 */
export const useKeyboardHeight = create<number>((setHeight) => {
  KeyboardEvents.addListener('keyboardWillShow', ({ height }) => setHeight(height));
  KeyboardEvents.addListener('keyboardWillHide', () => setHeight(0));
  KeyboardEvents.addListener('keyboardDidHide', () => setHeight(0));
  return 0;
});
