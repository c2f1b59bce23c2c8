import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import type { ReactNode } from 'react';

import { DatePickerSheet } from '@/components/datePicker/DatePickerSheet';
import type { DatePickerProps } from '@/hooks/platformComponents/datePickerProps';
import { useTheme } from '@/hooks/theme/useTheme';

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
        />
      )}
    />
  );
}
