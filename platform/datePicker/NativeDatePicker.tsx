import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DatePickerSheet } from '@/components/datePicker/DatePickerSheet';
import type { DatePickerProps } from '@/hooks/platformComponents/datePickerProps';
import { useTheme } from '@/hooks/theme/useTheme';

/** The iOS calendar in a sheet. Android has its own implementation beside this file. */
export function NativeDatePicker(props: DatePickerProps): ReactNode {
  const { palette, colorScheme } = useTheme();
  return (
    <DatePickerSheet
      {...props}
      renderPicker={(selectedDate, onChange) => (
        <DateTimePicker
          value={selectedDate}
          mode={props.mode}
          display="inline"
          presentation="inline"
          accentColor={palette.accent}
          themeVariant={colorScheme}
          onValueChange={(_event, date) => onChange(date)}
          style={styles.picker}
        />
      )}
    />
  );
}

// The native calendar is at least 320 wide, so the narrowest phones leave no room for a margin.
const styles = StyleSheet.create({ picker: { width: '100%', maxWidth: 366, alignSelf: 'center' } });
