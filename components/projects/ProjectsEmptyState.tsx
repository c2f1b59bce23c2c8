import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LabelBacking } from '@/components/ui/LabelBacking';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { spacing } from '@/constants/theme';

import { CreateProjectBar } from './CreateProjectBar';
import { DeskLampIllustration } from './DeskLampIllustration';

const MAX_CONTENT_WIDTH = 440;
const COMPACT_WINDOW_HEIGHT = 740;

export function ProjectsEmptyState(): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isCompact = height < COMPACT_WINDOW_HEIGHT;

  return (
    <>
      <ScreenScrollView
        maxContentWidth={MAX_CONTENT_WIDTH}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.center}>
          <LabelBacking style={styles.introduction}>
            <DeskLampIllustration height={height * (isCompact ? 0.23 : 0.33)} />
            <AppText role="heading" variant={isCompact ? 'title' : 'display'} align="center">
              {t('projects.empty.title')}
            </AppText>
            <AppText color="textSecondary" align="center" style={styles.message}>
              {t('projects.empty.message')}
            </AppText>
          </LabelBacking>
        </View>
        <LabelBacking style={styles.privacy}>
          <Icon name="shield-checkmark-outline" size={14} color="textTertiary" />
          <AppText variant="caption" color="textTertiary" style={styles.privacyText}>
            {t('projects.empty.privacy')}
          </AppText>
        </LabelBacking>
      </ScreenScrollView>
      <CreateProjectBar />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  center: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  introduction: { alignItems: 'center', gap: 10, paddingBottom: spacing.xl },
  message: { maxWidth: 320 },
  privacy: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
  },
  privacyText: { flexShrink: 1 },
});
