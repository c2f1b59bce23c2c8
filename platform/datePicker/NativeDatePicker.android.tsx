import { DatePickerDialog, Host, TimePickerDialog } from '@expo/ui/jetpack-compose';
import { useCalendars } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { DatePickerProps } from '@/hooks/platformComponents/datePickerProps';
import { useTheme } from '@/hooks/theme/useTheme';

import { getDialogColors } from './getDialogColors';
import { applyUtcDay, toUtcMidnight } from './utcDay';

/** Android has no combined picker, so `datetime` shows the date dialog and then the time dialog. */
export function NativeDatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps): ReactNode {
  const { palette, colorScheme } = useTheme();
  const [{ uses24hourClock }] = useCalendars();
  const [pickedDate, setPickedDate] = useState<Date | null>(null);

  function confirmDay(utcMidnight: Date): void {
    const date = applyUtcDay(value, utcMidnight);
    if (mode === 'date') onConfirm(date);
    else setPickedDate(date);
  }

  const dialogProps = {
    color: palette.accent,
    elementColors: getDialogColors(palette),
    onDismissRequest: onCancel,
  };

  return (
    <Host colorScheme={colorScheme} seedColor={palette.accent} style={styles.host}>
      {pickedDate ? (
        <TimePickerDialog
          {...dialogProps}
          initialDate={pickedDate.toISOString()}
          is24Hour={uses24hourClock ?? undefined}
          onDateSelected={onConfirm}
        />
      ) : (
        <DatePickerDialog
          {...dialogProps}
          initialDate={toUtcMidnight(value).toISOString()}
          onDateSelected={confirmDay}
        />
      )}
    </Host>
  );
}

// The dialogs have their own window, so their host must take no space in the caller's layout.
const styles = StyleSheet.create({ host: { position: 'absolute' } });
