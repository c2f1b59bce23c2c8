import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { LabelBacking } from '@/components/ui/LabelBacking';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { playHaptic } from '@/hooks/playHaptic';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useFormatter } from '@/hooks/useFormatter';
import { getYearStart } from '@/models/calendar';

interface YearStepperProps {
  year: number;
  onChange: (year: number) => void;
}

export function YearStepper({ year, onChange }: YearStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const styles = useStyles();

  function selectYear(nextYear: number): void {
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(formatDate(getYearStart(nextYear), 'year'));
    onChange(nextYear);
  }

  return (
    <LabelBacking style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t('calendar.previousYear')}
        color="textSecondary"
        onPress={() => selectYear(year - 1)}
      />
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.year}
      >
        {formatDate(getYearStart(year), 'year')}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t('calendar.nextYear')}
        color="textSecondary"
        onPress={() => selectYear(year + 1)}
      />
    </LabelBacking>
  );
}

const useStyles = createStyleHook(({ isAnimated }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    // Without a visible backing, the arrow aligns with the screen margin instead of its target.
    marginHorizontal: isAnimated ? 0 : -spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderRadius: radii.round,
  },
  year: { paddingRight: 0 },
}));
