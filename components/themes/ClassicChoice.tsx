import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Checkmark } from '@/components/ui/Checkmark';
import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { getTheme, ThemeContext } from '@/hooks/theme/useTheme';
import { useThemeChoice } from '@/hooks/theme/useThemeChoice';

import { ChoiceOutline } from './ChoiceOutline';
import { PreviewCard } from './PreviewCard';

const CLASSIC_THEMES = [getTheme('classicLight'), getTheme('classicDark')];
const PREVIEW_INSET = 6;

interface ClassicChoiceProps {
  /** One for each preview card. */
  photoIds: (string | undefined)[];
  /** Puts the text below the preview, for large text. */
  isStacked: boolean;
}

export function ClassicChoice({ photoIds, isStacked }: ClassicChoiceProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, isSelected, radioProps } = useThemeChoice('classic');

  return (
    <AppPressable
      {...radioProps}
      accessibilityHint={t('themes.classicDescription')}
      style={[styles.choice, !isStacked && styles.row]}
    >
      <View style={[styles.preview, !isStacked && styles.column]}>
        {CLASSIC_THEMES.map((theme) => (
          <ThemeContext key={theme.paletteId} value={theme}>
            <View style={[styles.previewHalf, { backgroundColor: theme.palette.background }]}>
              {photoIds.map((photoId, index) => (
                <PreviewCard key={index} photoId={photoId} />
              ))}
            </View>
          </ThemeContext>
        ))}
      </View>
      <View style={[styles.summary, !isStacked && styles.column]}>
        <View style={styles.text}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('themes.classicDescription')}
          </AppText>
        </View>
        <Checkmark isChecked={isSelected} />
      </View>
      <ChoiceOutline isSelected={isSelected} />
    </AppPressable>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  choice: { padding: PREVIEW_INSET, borderRadius: radii.card, backgroundColor: palette.surface },
  row: { flexDirection: 'row' },
  column: { width: '50%' },
  preview: { flexDirection: 'row', overflow: 'hidden', borderRadius: radii.card - PREVIEW_INSET },
  previewHalf: { flex: 1, justifyContent: 'center', gap: 6, padding: 7 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  text: { flex: 1, gap: 2, paddingLeft: 6 },
}));
