import { isValid, lightFormat, parseISO } from 'date-fns';
import type { ReactNode } from 'react';

import { DatePickerSheet } from '@/components/datePicker/DatePickerSheet';
import { fonts, radii, spacing } from '@/constants/theme';
import type { DatePickerProps } from '@/hooks/platformComponents/datePickerProps';
import { useTheme } from '@/hooks/theme/useTheme';

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { palette, colorScheme } = useTheme();
  const hasTime = props.mode === 'datetime';
  return (
    <DatePickerSheet
      {...props}
      renderPicker={(selectedDate, onChange) => (
        <input
          aria-label={props.title}
          type={hasTime ? 'datetime-local' : 'date'}
          max={hasTime ? '9999-12-31T23:59' : '9999-12-31'}
          defaultValue={lightFormat(selectedDate, hasTime ? "yyyy-MM-dd'T'HH:mm" : 'yyyy-MM-dd')}
          onChange={(event) => {
            const date = parseISO(event.target.value);
            if (isValid(date)) onChange(date);
          }}
          style={{
            colorScheme,
            marginInline: spacing.xl,
            padding: spacing.lg,
            outlineColor: palette.accent,
            border: `1px solid ${palette.border}`,
            borderRadius: radii.input,
            background: palette.surface,
            color: palette.textPrimary,
            font: `16px ${fonts.sans}`,
          }}
        />
      )}
    />
  );
}
