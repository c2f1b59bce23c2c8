import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProjectThumbnail } from '@/components/projects/ProjectThumbnail';
import { AppText } from '@/components/ui/AppText';
import { MAX_BAR_FONT_SCALE, typography } from '@/constants/theme';
import { useBarFontScale } from '@/hooks/useBarFontScale';
import { usePaneWidth } from '@/hooks/usePaneWidth';
import type { ProjectOverview } from '@/models/project';

/** In a narrower pane the name needs the space. */
const MIN_WIDTH_FOR_THUMBNAIL = 360;

export function CollapsedTitle({ project }: { project: ProjectOverview }): ReactNode {
  const { t } = useTranslation();
  const fontScale = useBarFontScale();
  const lineHeight = Number(typography.captionSmall.lineHeight) * fontScale;
  const hasThumbnail = usePaneWidth() >= MIN_WIDTH_FOR_THUMBNAIL;
  const statistics = [
    t('common.entryCount', { count: project.entryCount }),
    t('common.photoCount', { count: project.photoCount }),
    t('common.activeDayCount', { count: project.activeDayCount }),
  ];

  return (
    <View style={styles.row}>
      {hasThumbnail && <ProjectThumbnail project={project} size={36} />}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {project.name}
        </AppText>
        <View
          accessible
          aria-label={statistics.join(', ')}
          style={[styles.statistics, { height: lineHeight }]}
        >
          {statistics.map((statistic, index) => (
            <AppText
              key={statistic}
              variant="captionSmall"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {index === 0 ? statistic : `· ${statistic}`}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  // A statistic that does not fit wraps out of view instead of being truncated.
  statistics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3, overflow: 'hidden' },
});
