import type { DatePickerElementColors, TimePickerElementColors } from '@expo/ui/jetpack-compose';

import type { Palette } from '@/constants/palettes';

/** Maps `palette` to Material's date and time dialogs. Other colors derive from the host's seed. */
export function getDialogColors(
  palette: Palette,
): DatePickerElementColors & TimePickerElementColors {
  return {
    containerColor: palette.surfaceRaised,
    dividerColor: palette.border,
    headlineContentColor: palette.textPrimary,
    navigationContentColor: palette.textSecondary,
    weekdayContentColor: palette.textTertiary,
    dayContentColor: palette.textPrimary,
    todayContentColor: palette.accent,
    selectedDayContentColor: palette.onAccent,
    yearContentColor: palette.textPrimary,
    currentYearContentColor: palette.accent,
    selectedYearContainerColor: palette.accent,
    selectedYearContentColor: palette.onAccent,
    clockDialColor: palette.accentMuted,
    clockDialSelectedContentColor: palette.onAccent,
    clockDialUnselectedContentColor: palette.textPrimary,
    periodSelectorSelectedContainerColor: palette.accent,
    periodSelectorSelectedContentColor: palette.onAccent,
    timeSelectorSelectedContentColor: palette.onAccent,
    timeSelectorUnselectedContainerColor: palette.accentMuted,
    timeSelectorUnselectedContentColor: palette.textPrimary,
  };
}
