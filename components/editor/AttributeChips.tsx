import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { ColorDot } from '@/components/ui/ColorDot';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import { useStories } from '@/hooks/journalQueries';
import { useTheme } from '@/hooks/theme/useTheme';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useFormatter } from '@/hooks/useFormatter';
import type { DraftSession } from '@/services/editor/draftSession';
import { applyAlpha, compositeColors } from '@/utils/color';

interface AttributeChipsProps {
  session: DraftSession;
  onChangeDate: () => void;
  onChangeStories: () => void;
}

export function AttributeChips({
  session,
  onChangeDate,
  onChangeStories,
}: AttributeChipsProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { today, formatDate, formatTime } = useFormatter();
  const { paddingHorizontal } = useContentPadding();
  const time = useStore(session.store, ({ draft }) => draft.content.time);
  const storyIds = useStore(session.store, ({ draft }) => draft.content.storyIds);
  const projectId = useStore(session.store, ({ draft }) => draft.projectId);
  const stories = useStories(projectId).data?.filter(({ id }) => storyIds.includes(id));

  const dateLabel = t('editor.date.value', {
    date: time.localDate === today ? t('common.today') : formatDate(time.localDate, 'short'),
    time: formatTime(time),
  });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.row}
      contentContainerStyle={[styles.chips, { paddingHorizontal }]}
    >
      <Chip
        label={dateLabel}
        aria-label={t('editor.date.change', { dateLabel })}
        leading={<Icon name="calendar-clear-outline" size={15} color="accent" />}
        onPress={onChangeDate}
        style={styles.dateChip}
      />
      {stories?.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          aria-label={t('editor.story.change', { name })}
          leading={<ColorDot color={color} />}
          onPress={onChangeStories}
          style={{
            borderColor: applyAlpha(color, 0.35),
            backgroundColor: compositeColors(applyAlpha(color, 0.2), palette.surfaceRaised),
          }}
        />
      ))}
      <Chip
        label={t('editor.story.label')}
        aria-label={t('editor.story.add')}
        leading={<Icon name="add" size={16} color="textSecondary" />}
        onPress={onChangeStories}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingVertical: spacing.sm },
  // Wide enough for a date with its year at the largest font scale.
  dateChip: { maxWidth: 420 },
});
