import { chunk, clamp, compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import { useProjects } from '@/hooks/journalQueries';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { openUpgrade, useProGate } from '@/hooks/useProGate';
import { ANIMATED_THEME_IDS } from '@/models/theme';

import { ClassicChoice } from './ClassicChoice';
import { SceneChoice } from './SceneChoice';
import { StillSceneNotice } from './StillSceneNotice';

/** Fits the longest theme name at a font scale of 1. */
const MIN_COLUMN_WIDTH = 104;
const MAX_COLUMN_COUNT = 3;

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - 2 * useContentPadding().paddingHorizontal;
  const fittingColumnCount = Math.floor(contentWidth / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = clamp(fittingColumnCount, 1, MAX_COLUMN_COUNT);
  const { isLocked } = useProGate({ type: 'useTheme', themeId: ANIMATED_THEME_IDS[0] });

  // The previews show the maker's own covers. They are decoration, so nothing waits for them.
  const { data: projects = [] } = useProjects();
  const coverPhotoIds = compact(projects.map((project) => project.displayedCoverPhotoId));
  const getPhotoId = (index: number): string | undefined =>
    coverPhotoIds[index % coverPhotoIds.length];

  return (
    <>
      <ScreenScrollView>
        <View role="radiogroup" aria-label={t('themes.title')} style={styles.choices}>
          <ClassicChoice photoIds={[getPhotoId(0), getPhotoId(1)]} isStacked={isLargeText} />
          <SectionHeading
            label={t('themes.animatedSection')}
            detail={isLocked ? t('themes.includedWithPro') : undefined}
            style={styles.sectionHeading}
          />
          {chunk(ANIMATED_THEME_IDS, columnCount).map((rowThemeIds) => (
            <View key={rowThemeIds[0]} style={styles.row}>
              {rowThemeIds.map((themeId) => (
                <SceneChoice
                  key={themeId}
                  themeId={themeId}
                  photoId={getPhotoId(ANIMATED_THEME_IDS.indexOf(themeId))}
                />
              ))}
            </View>
          ))}
        </View>
        <StillSceneNotice />
      </ScreenScrollView>
      {isLocked && (
        <ActionBar>
          <Button
            isFloating
            icon="lock-open-outline"
            label={t('themes.unlockAll')}
            onPress={() => openUpgrade()}
          />
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm, paddingTop: spacing.xs },
  // Reserves the height of the label's backing, so that a theme change moves nothing.
  sectionHeading: { minHeight: 24, alignContent: 'center', marginTop: spacing.sm, marginBottom: 0 },
  row: { flexDirection: 'row', gap: spacing.sm },
});
