import { xor } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ColorDot } from '@/components/ui/ColorDot';
import { Divider } from '@/components/ui/Divider';
import { ChoiceRow } from '@/components/ui/ListRow';
import { sizes, spacing } from '@/constants/theme';
import type { StoryOverview } from '@/models/story';

interface StoryChoicesProps {
  stories: StoryOverview[];
  selectedStoryIds: readonly string[];
  onChange: (storyIds: string[]) => void;
}

export function StoryChoices({
  stories,
  selectedStoryIds,
  onChange,
}: StoryChoicesProps): ReactNode {
  const { t } = useTranslation();
  if (stories.length === 0) {
    return (
      <AppText variant="quote" color="textSecondary" style={styles.hint}>
        {t('stories.empty.message')}
      </AppText>
    );
  }

  return (
    <View>
      {stories.map(({ id, name, color, entryCount }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <ChoiceRow
            role="checkbox"
            leading={<ColorDot color={color} size={10} />}
            title={name}
            value={
              entryCount > 0
                ? t('common.entryCount', { count: entryCount })
                : t('common.notStarted')
            }
            isChecked={selectedStoryIds.includes(id)}
            onPress={() => onChange(xor(selectedStoryIds, [id]))}
            style={styles.row}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: spacing.sm },
  row: { minHeight: sizes.button, paddingHorizontal: 0 },
});
