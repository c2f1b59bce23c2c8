import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { MAX_BAR_FONT_SCALE, radii } from '@/constants/theme';
import { playHaptic } from '@/hooks/playHaptic';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useTheme } from '@/hooks/theme/useTheme';
import { useFormatter } from '@/hooks/useFormatter';
import { type CalendarDay, getShadeLevel, isDayShaded } from '@/models/calendar';

import { getNumeralColor } from './getNumeralColor';

interface DayCellProps {
  day: CalendarDay;
  isSelected: boolean;
  onPress: () => void;
}

/** An inner ring marks today, and an outer ring marks the selected day. */
export function DayCell({ day, isSelected, onPress }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { formatDate, formatNumber, today } = useFormatter();
  const styles = useStyles();
  const isToday = day.localDate === today;
  const hasEntries = day.entryCount > 0;
  const shade = palette.heatmap[getShadeLevel(day.entryCount)];
  const labelParts = [
    isToday && t('common.today'),
    formatDate(day.localDate, 'longWithWeekday'),
    t('common.entryCount', { count: day.entryCount }),
  ];

  return (
    <AppPressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={styles.cell}
    >
      <View
        style={[
          styles.tile,
          isDayShaded(day, today) && { backgroundColor: shade },
          isToday && styles.today,
        ]}
      >
        <AppText
          variant={hasEntries ? 'button' : 'body'}
          color="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={hasEntries && { color: getNumeralColor(palette, shade) }}
        >
          {formatNumber(day.dayOfMonth)}
        </AppText>
      </View>
      {isSelected && <View style={styles.selectionRing} />}
    </AppPressable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  cell: { padding: 2.5 },
  tile: {
    minHeight: 43,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
  },
  today: { borderWidth: 1.5, borderColor: palette.textPrimary },
  selectionRing: {
    position: 'absolute',
    inset: -1,
    borderRadius: radii.container,
    borderWidth: 2,
    borderColor: palette.accent,
  },
}));
