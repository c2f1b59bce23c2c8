import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LabelBacking } from '@/components/ui/LabelBacking';
import { spacing } from '@/constants/theme';
import type { LocalDate } from '@/models/localDate';
import { calculateGap } from '@/models/timelineGap';

import { TimelineRow } from './TimelineRow';

interface GapMarkerProps {
  previousDate: LocalDate;
  localDate: LocalDate;
}

/** Renders nothing between dates that are close together. */
export function GapMarker({ previousDate, localDate }: GapMarkerProps): ReactNode {
  const { t } = useTranslation();
  const gap = calculateGap(previousDate, localDate);
  if (!gap) return null;

  return (
    <TimelineRow isDashed style={styles.marker}>
      <LabelBacking>
        <AppText variant="quote" color="textSecondary">
          {t(`timeline.gap.${gap.direction}.${gap.unit}`, { count: gap.count })}
        </AppText>
      </LabelBacking>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  marker: {
    minHeight: 44,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingTop: spacing.sm,
  },
});
