import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ConfirmSheet } from '@/components/ui/sheet/ConfirmSheet';
import { StoryChip } from '@/components/ui/StoryChip';
import { spacing } from '@/constants/theme';
import { useMergeStories } from '@/hooks/stories/useStoryMutations';
import type { StoryTag } from '@/models/story';

interface MergeStoriesSheetProps {
  source: StoryTag;
  target: StoryTag;
  onMerged: () => void;
  onClose: () => void;
}

export function MergeStoriesSheet({
  source,
  target,
  onMerged,
  onClose,
}: MergeStoriesSheetProps): ReactNode {
  const { t } = useTranslation();
  const merge = useMergeStories(onMerged);
  return (
    <ConfirmSheet
      isOpen
      illustration={
        <View aria-hidden style={styles.illustration}>
          <StoryChip story={source} />
          <Icon name="arrow-forward" size={16} color="textTertiary" />
          <StoryChip story={target} />
        </View>
      }
      title={t('stories.merge.title', { targetName: target.name })}
      message={t('stories.merge.message', { sourceName: source.name })}
      confirmLabel={t('stories.merge.confirm')}
      confirmIcon="git-merge-outline"
      confirmVariant="primary"
      cancelLabel={t('stories.merge.cancel')}
      isPending={merge.isPending}
      onConfirm={() => merge.mutate({ source, target })}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
