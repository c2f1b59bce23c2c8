import { sum } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LabelBacking } from '@/components/ui/LabelBacking';
import { spacing } from '@/constants/theme';
import type { SearchResults } from '@/models/searchResults';

export function SearchSummary({ matchCounts }: Pick<SearchResults, 'matchCounts'>): ReactNode {
  const { t } = useTranslation();
  const counts = Object.values(matchCounts);
  if (counts.length === 0) return null;

  const entries = t('common.entryCount', { count: sum(counts) });
  const projects = t('common.projectCount', { count: counts.length });
  return (
    <LabelBacking style={styles.summary}>
      <AppText aria-live="polite" variant="caption" color="textTertiary" align="right">
        {counts.length > 1 ? t('search.summary', { entries, projects }) : entries}
      </AppText>
    </LabelBacking>
  );
}

const styles = StyleSheet.create({ summary: { maxWidth: '52%', marginRight: spacing.xs } });
