import { parseISO } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { radii, sizes, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useFormatter } from '@/hooks/useFormatter';
import { usePlatformComponents } from '@/hooks/usePlatformComponents';
import { type LocalDate, toLocalDate } from '@/models/localDate';

interface StartDateFieldProps {
  value: LocalDate;
  onChange: (startDate: LocalDate) => void;
}

export function StartDateField({ value, onChange }: StartDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = usePlatformComponents();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('projects.editor.startDate');
  const formattedDate = useFormatter().formatRelativeDate(value, 'longWithYear');

  function confirmDate(date: Date): void {
    setIsPickerOpen(false);
    onChange(toLocalDate(date));
  }

  return (
    <View>
      <SectionHeading label={label} detail={t('projects.editor.startDateDetail')} />
      <AppPressable
        aria-label={`${label}, ${formattedDate}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.field}
      >
        <Icon name="calendar-clear-outline" color="accent" />
        <AppText variant="bodyLarge" style={styles.date}>
          {formattedDate}
        </AppText>
        <Icon name="chevron-down" size={17} color="textTertiary" />
      </AppPressable>
      {isPickerOpen && (
        <DatePicker
          title={label}
          mode="date"
          value={parseISO(value)}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  field: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  date: { flex: 1 },
}));
