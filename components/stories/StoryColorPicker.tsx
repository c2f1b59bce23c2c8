import { zip } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { Icon } from '@/components/ui/Icon';
import { fixedColors, STORY_COLORS } from '@/constants/palettes';
import { radii, sizes, spacing } from '@/constants/theme';
import { playHaptic } from '@/hooks/playHaptic';
import { createStyleHook } from '@/hooks/theme/createStyleHook';

const COLOR_NAMES = ['red', 'amber', 'olive', 'green', 'teal', 'blue', 'violet', 'pink'] as const;
const SWATCHES = zip(STORY_COLORS, COLOR_NAMES);
const SWATCH_SIZE = 32;

interface StoryColorPickerProps {
  selectedColor: string;
  onChange: (color: string) => void;
}

/** One row of swatches across a sheet. On a narrow phone it scrolls, so targets keep their size. */
export function StoryColorPicker({ selectedColor, onChange }: StoryColorPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('stories.colorLabel')} style={styles.container}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.row}
      >
        {SWATCHES.map(([color, colorName]) => (
          <AppPressable
            key={color}
            role="radio"
            aria-label={t(`stories.colors.${colorName}`)}
            aria-checked={color === selectedColor}
            onPress={() => {
              playHaptic('selection');
              onChange(color);
            }}
            style={[styles.target, color === selectedColor && styles.selected]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === selectedColor && (
                <Icon name="checkmark" size={18} tintColor={fixedColors.onPhoto} />
              )}
            </View>
          </AppPressable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  container: { marginHorizontal: -spacing.xl },
  row: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.lg },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selected: { borderWidth: 2, borderColor: palette.textPrimary },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
}));
