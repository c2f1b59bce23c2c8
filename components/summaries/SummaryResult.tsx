import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { UserText } from '@/components/ui/UserText';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { createEntryTime } from '@/models/localDate';
import type { Summary } from '@/models/records';
import { isSummaryStale } from '@/models/summary';

import { SummaryFailureBanner } from './SummaryFailure';
import { SummaryLayout } from './SummaryLayout';

function StaleBanner({ countDifference }: { countDifference: number }): ReactNode {
  const { t } = useTranslation();
  const change = countDifference > 0 ? 'added' : 'removed';
  return (
    <Banner
      icon="time-outline"
      title={t('summaries.stale.title')}
      message={t(`summaries.stale.${change}`, { count: Math.abs(countDifference) })}
    />
  );
}

function SummaryCaption({ summary }: { summary: Summary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const generationTime = createEntryTime(new Date(summary.generatedAt));
  return (
    <View accessible>
      <AppText variant="caption" color="textTertiary" align="center">
        {t('summaries.generated', {
          date: formatDate(generationTime.localDate, 'short'),
          time: formatTime(generationTime),
          count: summary.sentNoteCount,
        })}
      </AppText>
      <AppText variant="caption" color="textTertiary" align="center">
        {t('summaries.disclaimer')}
      </AppText>
    </View>
  );
}

interface SummaryResultProps {
  title: string;
  summary: Summary;
  entryCount: number;
  /** The failure of the last attempt to replace `summary`. */
  error: Error | null;
  /** Undefined when the target has no notes left. */
  onRegenerate?: () => void;
}

export function SummaryResult({
  title,
  summary,
  entryCount,
  error,
  onRegenerate,
}: SummaryResultProps): ReactNode {
  const { t } = useTranslation();
  const isStale = isSummaryStale(summary, entryCount);
  return (
    <SummaryLayout
      title={title}
      footer={
        onRegenerate && (
          <Button
            variant={isStale || error ? 'primary' : 'secondary'}
            icon="refresh"
            label={t('summaries.regenerate')}
            onPress={onRegenerate}
          />
        )
      }
    >
      {error && <SummaryFailureBanner error={error} />}
      {isStale && <StaleBanner countDifference={entryCount - summary.sourceEntryCount} />}
      {summary.isPartial && (
        <Banner
          icon="information-circle-outline"
          title={t('summaries.partial.title')}
          message={t('summaries.partial.message', {
            count: summary.sentNoteCount,
            entryCount: summary.sourceEntryCount,
          })}
        />
      )}
      <View style={styles.paragraphs}>
        {summary.text.split(/\s*\n\s*/).map((paragraph, index) => (
          <UserText key={index} selectable variant="bodyLarge">
            {paragraph}
          </UserText>
        ))}
      </View>
      <SummaryCaption summary={summary} />
    </SummaryLayout>
  );
}

const styles = StyleSheet.create({
  paragraphs: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.xs },
});
