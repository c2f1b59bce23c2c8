import { sum } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LabelBacking } from '@/components/ui/LabelBacking';
import { MAX_BAR_FONT_SCALE, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SearchResults } from '@/models/searchResults';

export function SearchSummary({ matchCounts }: Pick<SearchResults, 'matchCounts'>): ReactNode {
  const { t } = useTranslation();
  const counts = Object.values(matchCounts);
  const entries = t('common.entryCount', { count: sum(counts) });
  const projects = t('common.projectCount', { count: counts.length });
  const summary = counts.length > 1 ? t('search.summary', { entries, projects }) : entries;
  useAnnouncement(counts.length > 0 ? summary : null);
  if (counts.length === 0) return null;

  return (
    <LabelBacking style={styles.summary}>
      <AppText
        variant="caption"
        color="textTertiary"
        align="right"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {summary}
      </AppText>
    </LabelBacking>
  );
}

const styles = StyleSheet.create({ summary: { maxWidth: '52%', marginRight: spacing.xs } });
