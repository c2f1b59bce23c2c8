import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDatePicker } from '@/platform/datePicker/NativeDatePicker.android';

jest.mock('@expo/ui/jetpack-compose', () => {
  const { View } = jest.requireActual('react-native');
  return {
    Host: View,
    DatePickerDialog: (props) => <View testID="date-dialog" {...props} />,
    TimePickerDialog: (props) => <View testID="time-dialog" {...props} />,
  };
});

const UTC_MARCH_9 = new Date('2026-03-09T00:00:00Z');

function renderPicker(mode, value = new Date(2026, 2, 1, 23, 30)) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<NativeDatePicker title="Date" mode={mode} value={value} {...callbacks} />);
  return callbacks;
}

test.each([0, 23])('opens on the UTC midnight of the local day at hour %i', (hour) => {
  renderPicker('date', new Date(2026, 2, 1, hour, 30));

  expect(screen.getByTestId('date-dialog')).toHaveProp('initialDate', '2026-03-01T00:00:00.000Z');
});

test('confirms the chosen day at the original local time', () => {
  const { onConfirm } = renderPicker('date');

  fireEvent(screen.getByTestId('date-dialog'), 'dateSelected', UTC_MARCH_9);

  expect(onConfirm).toHaveBeenCalledWith(new Date(2026, 2, 9, 23, 30));
});

test('opens the time dialog on the chosen day in datetime mode', () => {
  renderPicker('datetime');

  fireEvent(screen.getByTestId('date-dialog'), 'dateSelected', UTC_MARCH_9);

  expect(screen.getByTestId('time-dialog')).toHaveProp(
    'initialDate',
    new Date(2026, 2, 9, 23, 30).toISOString(),
  );
});

test('confirms only after the time dialog in datetime mode', () => {
  const { onConfirm } = renderPicker('datetime');
  const expectedDate = new Date(2026, 2, 9, 8, 15);

  fireEvent(screen.getByTestId('date-dialog'), 'dateSelected', UTC_MARCH_9);
  fireEvent(screen.getByTestId('time-dialog'), 'dateSelected', expectedDate);

  expect(onConfirm.mock.calls).toEqual([[expectedDate]]);
});

test('cancels when the time dialog is dismissed', () => {
  const { onCancel } = renderPicker('datetime');
  fireEvent(screen.getByTestId('date-dialog'), 'dateSelected', UTC_MARCH_9);

  fireEvent(screen.getByTestId('time-dialog'), 'dismissRequest');

  expect(onCancel).toHaveBeenCalledTimes(1);
});
