import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useBarAnimation } from '@/hooks/stories/useBarAnimation';
import { useDateRangeFormatter } from '@/hooks/stories/useDateRangeFormatter';
import { useFormatter } from '@/hooks/useFormatter';
import type { StoryOverview, StorySpan } from '@/models/story';
import { applyAlpha } from '@/utils/color';

import { DurationBar } from './DurationBar';

const BAR_HEIGHT = 28;

interface FactProps {
  value: string;
  label: string;
  align: 'left' | 'center' | 'right';
}

function Fact({ value, label, align }: FactProps): ReactNode {
  return (
    <View style={align !== 'center' && styles.outerFact}>
      <AppText variant="headingSmall" align={align} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {value}
      </AppText>
      <AppText
        variant="caption"
        color="textTertiary"
        align={align}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

/** The story's bar at full width, with its first date, entry count and latest date. */
export function StorySpanCard({
  story,
  span,
}: {
  story: StoryOverview;
  span: StorySpan;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const formatDateRange = useDateRangeFormatter();
  const elapsedMs = useBarAnimation();
  const [width, setWidth] = useState(0);
  const label = t('stories.detail.chartLabel', {
    entryCount: t('common.entryCount', { count: story.entryCount }),
    dateRange: formatDateRange(span, 'spokenDateRange'),
  });

  return (
    <Card accessible role="img" aria-label={label} style={styles.card}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.track, { backgroundColor: applyAlpha(story.color, 0.14) }]}
      >
        {width > 0 && (
          <DurationBar
            story={story}
            scale={{ ...span, width, inset: BAR_HEIGHT / 2 }}
            height={BAR_HEIGHT}
            elapsedMs={elapsedMs}
          />
        )}
      </View>
      <View style={styles.facts}>
        <Fact
          align="left"
          value={formatDate(span.firstDate, 'short')}
          label={t('stories.detail.firstEntry')}
        />
        <Fact
          align="center"
          value={formatNumber(story.entryCount)}
          label={t('common.units.entry', { count: story.entryCount })}
        />
        <Fact
          align="right"
          value={formatDate(span.lastDate, 'short')}
          label={t('stories.detail.latestEntry')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  track: { height: BAR_HEIGHT, borderRadius: radii.round },
  facts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  outerFact: { flex: 1 },
});
