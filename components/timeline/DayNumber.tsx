import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';

export function DayNumber({ dayNumber }: { dayNumber: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="label" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {t('common.dayNumber', { count: dayNumber })}
    </AppText>
  );
}
