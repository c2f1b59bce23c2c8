import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { fonts, MAX_BAR_FONT_SCALE, radii, sizes, spacing, typography } from '@/constants/theme';
import { navigateBack } from '@/hooks/navigateBack';
import { useSearchText } from '@/hooks/search/useSearchText';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useTheme } from '@/hooks/theme/useTheme';
import { applyAlpha } from '@/utils/color';

/** Holds the typed text itself, so that a keystroke renders no results. */
export function SearchBar({ onSearch }: { onSearch: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { palette, colorScheme } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const { text, changeText } = useSearchText(onSearch);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    changeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.bar}>
      <View style={[styles.field, isFocused && styles.focused]}>
        <Icon name="search-outline" color="textTertiary" />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('search.placeholder')}
          placeholder={t('search.placeholder')}
          value={text}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          placeholderTextColor={palette.textTertiary}
          cursorColor={palette.accent}
          selectionColor={applyAlpha(palette.accent, 0.6)}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            color="textTertiary"
            label={t('search.clear')}
            onPress={clearText}
          />
        )}
      </View>
      <Button variant="text" label={t('common.cancel')} onPress={navigateBack} />
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 3px ${palette.accentMuted}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontFamily: fonts.sans,
    fontSize: typography.bodyLarge.fontSize,
    color: palette.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
