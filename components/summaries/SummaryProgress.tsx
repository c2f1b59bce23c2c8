import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityChart } from '@/components/timeline/ActivityChart';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { radii, spacing } from '@/constants/theme';
import { useEntries } from '@/hooks/journalQueries';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useDeviceState } from '@/hooks/useDeviceState';
import type { EntryListItem } from '@/models/entry';
import type { ActivityDay } from '@/models/project';
import type { SummaryTarget } from '@/models/summary';
import { applyAlpha } from '@/utils/color';

import { SummaryLayout } from './SummaryLayout';
import { SummarySkeleton } from './SummarySkeleton';
import { Sweep } from './Sweep';

const CURSOR_DURATION_MS = 2800;

function toActivityDays(newestFirstEntries: EntryListItem[]): ActivityDay[] {
  return Object.entries(groupBy(newestFirstEntries, (entry) => entry.localDate))
    .map(([localDate, entries]) => ({
      localDate,
      entryCount: entries.length,
      storyColor: entries.flatMap((entry) => entry.stories)[0]?.color ?? null,
    }))
    .reverse();
}

interface SummaryProgressProps {
  title: string;
  target: SummaryTarget;
  noteCount: number;
  onCancel: () => void;
}

export function SummaryProgress({
  title,
  target,
  noteCount,
  onCancel,
}: SummaryProgressProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isAnimated = useDeviceState((state) => !state.isReducedMotion);
  const { data: entries = [] } = useEntries({ ...target, limit: noteCount });
  const label = t('summaries.reading', { count: noteCount });

  return (
    <SummaryLayout
      title={title}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <Card accessible role="progressbar" aria-label={label} aria-busy style={styles.card}>
        <AppText variant="quote">{label}</AppText>
        <View style={styles.chart}>
          <ActivityChart days={toActivityDays(entries)} />
          {isAnimated && (
            <Sweep durationMs={CURSOR_DURATION_MS} startPercent={0} alternates>
              <View style={styles.cursor} />
            </Sweep>
          )}
        </View>
      </Card>
      <SummarySkeleton isAnimated={isAnimated} />
    </SummaryLayout>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radii.container,
    backgroundColor: applyAlpha(palette.background, 0.55),
  },
  chart: { paddingTop: spacing.md },
  cursor: {
    width: 2,
    height: '100%',
    borderRadius: 1,
    backgroundColor: palette.accent,
    boxShadow: `0 0 8px ${palette.accent}`,
  },
}));
