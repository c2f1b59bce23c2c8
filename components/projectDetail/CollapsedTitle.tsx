import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/photos/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import type { ProjectOverview } from '@/models/project';
import { getInitial } from '@/utils/text';

export function CollapsedTitle({ project }: { project: ProjectOverview }): ReactNode {
  const { t } = useTranslation();
  const statistics = [
    t('common.entryCount', { count: project.entryCount }),
    t('common.photoCount', { count: project.photoCount }),
    t('common.activeDayCount', { count: project.activeDayCount }),
  ];

  return (
    <View style={styles.row}>
      <Thumbnail
        photoId={project.displayedCoverPhotoId}
        monogram={getInitial(project.name)}
        size={36}
      />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {project.name}
        </AppText>
        <AppText
          variant="captionSmall"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {statistics.join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
