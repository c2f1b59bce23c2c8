import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import { SheetList } from '@/components/ui/sheet/SheetList';
import { spacing } from '@/constants/theme';
import { useUpdateSettings } from '@/hooks/useSettings';
import type { WidgetSnapshot } from '@/models/widgetSnapshot';

import { WidgetStoryChoice } from './WidgetStoryChoice';

const ICON = 'git-commit-outline';

/** Chooses the story of Story Progress on iOS, and says where to choose it on Android. */
export function WidgetStoryRow({ snapshot }: { snapshot: WidgetSnapshot }): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { stories, selectedStoryId } = snapshot;

  function selectStory(storyId: string): void {
    updateSettings({ widgetStoryId: storyId });
    setIsPickerOpen(false);
  }

  if (Platform.OS === 'android') {
    return (
      <ListRow
        icon={ICON}
        title={t('widgets.story.row')}
        subtitle={t('widgets.story.androidHelp')}
      />
    );
  }
  if (stories.length === 0) {
    return (
      <ListRow
        icon={ICON}
        title={t('widgets.story.emptyTitle')}
        subtitle={t('widgets.story.emptyMessage')}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={ICON}
        title={t('widgets.story.row')}
        subtitle={stories.find(({ id }) => id === selectedStoryId)?.name ?? t('widgets.story.none')}
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        <SheetHeader title={t('widgets.story.pickerTitle')} />
        <SheetList
          data={stories}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <WidgetStoryChoice
              story={item}
              stories={stories}
              selectedStoryId={selectedStoryId}
              onSelect={selectStory}
            />
          )}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
