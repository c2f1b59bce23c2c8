import { View } from 'react-native';

/** Confirm it with `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`. */
export function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}
