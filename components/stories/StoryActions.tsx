import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SummarySheet } from '@/components/summaries/SummarySheet';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { NewEntryButton } from '@/components/ui/NewEntryButton';
import { useSummaryControl } from '@/hooks/summaries/useSummaryControl';
import { useBarWidth } from '@/hooks/useBarWidth';
import type { StoryOverview } from '@/models/story';

const MIN_WIDTH_FOR_ICONS = 300;

export function StoryActions({ story }: { story: StoryOverview }): ReactNode {
  const { t } = useTranslation();
  const { isLocked, openSheet, sheetProps } = useSummaryControl();
  const hasIcons = useBarWidth() >= MIN_WIDTH_FOR_ICONS;
  const target = { projectId: story.projectId, storyId: story.id };

  if (!story.span) {
    return (
      <ActionBar>
        <NewEntryButton {...target} label={t('stories.detail.writeFirstEntry')} />
      </ActionBar>
    );
  }
  return (
    <>
      <ActionBar layout="group">
        <Button
          variant="text"
          icon={hasIcons && !isLocked ? 'sparkles' : undefined}
          label={t('summaries.title')}
          isLocked={isLocked}
          onPress={openSheet}
          style={styles.button}
        />
        <NewEntryButton
          {...target}
          icon={hasIcons ? 'create-outline' : undefined}
          isFloating={false}
          style={styles.button}
        />
      </ActionBar>
      <SummarySheet target={target} title={story.name} {...sheetProps} />
    </>
  );
}

// With one icon or badge each, the pair fits a 320 pt screen on one line.
const styles = StyleSheet.create({ button: { flexShrink: 1, paddingHorizontal: 14 } });
