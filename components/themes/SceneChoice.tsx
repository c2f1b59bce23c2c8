import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Checkmark } from '@/components/ui/Checkmark';
import { Icon } from '@/components/ui/Icon';
import { fixedColors } from '@/constants/palettes';
import { radii, spacing } from '@/constants/theme';
import { getTheme, ThemeContext } from '@/hooks/theme/useTheme';
import { useThemeChoice } from '@/hooks/theme/useThemeChoice';
import type { AnimatedThemeId } from '@/models/theme';

import { ChoiceOutline } from './ChoiceOutline';
import { PreviewCard } from './PreviewCard';
import { Scene } from './Scene';

interface SceneChoiceProps {
  themeId: AnimatedThemeId;
  photoId: string | undefined;
}

/** A live preview of an animated theme, in that theme's own palette. */
export function SceneChoice({ themeId, photoId }: SceneChoiceProps): ReactNode {
  const { name, isSelected, isLocked, radioProps } = useThemeChoice(themeId);
  const theme = getTheme(themeId);

  return (
    <ThemeContext value={theme}>
      <AppPressable
        {...radioProps}
        style={[styles.choice, { backgroundColor: theme.palette.surfaceRaised }]}
      >
        <View style={styles.preview}>
          <Scene themeId={themeId} />
          <View style={styles.status}>
            {isSelected && <Checkmark isChecked />}
            {isLocked && (
              <View style={styles.lock}>
                <Icon name="lock-closed" size={12} tintColor={fixedColors.onPhoto} />
              </View>
            )}
          </View>
          <PreviewCard photoId={photoId} />
        </View>
        <AppText
          variant="bodySmallMedium"
          color={isSelected ? 'accent' : 'textPrimary'}
          align="center"
          style={styles.name}
        >
          {name}
        </AppText>
        <ChoiceOutline isSelected={isSelected} />
      </AppPressable>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  choice: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
  preview: { height: 204, justifyContent: 'space-between', padding: spacing.sm },
  status: { alignItems: 'flex-end' },
  lock: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: fixedColors.photoControl,
  },
  name: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
