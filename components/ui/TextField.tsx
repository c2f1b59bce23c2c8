import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { fonts, MAX_FONT_SCALE, radii, sizes, spacing, typography } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useTheme } from '@/hooks/theme/useTheme';
import { applyAlpha } from '@/utils/color';
import { countGraphemes } from '@/utils/text';

import { FieldError } from './FieldError';
import { SectionHeading } from './SectionHeading';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  /** Shown as a grapheme counter. Longer input is kept, and validation reports it. */
  lengthLimit?: number;
  isOptional?: boolean;
  errorMessage?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  lengthLimit,
  isOptional = false,
  errorMessage,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { palette, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  const length = countGraphemes(inputProps.value);
  const hasCounter = lengthLimit !== undefined && (length > 0 || !isOptional);
  const details = [
    isOptional && t('common.optional'),
    hasCounter && t('common.lengthCounter', { length, maxLength: lengthLimit }),
  ];

  return (
    <View>
      <SectionHeading
        label={label}
        detail={details.filter(Boolean).join(' · ')}
        detailColor={hasCounter && length > lengthLimit ? 'danger' : undefined}
      />
      <View style={[styles.field, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.textTertiary}
          cursorColor={palette.accent}
          selectionColor={applyAlpha(palette.accent, 0.6)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 3px ${palette.accentMuted}` },
  invalid: {
    borderColor: palette.danger,
    boxShadow: `0 0 0 3px ${applyAlpha(palette.danger, 0.18)}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.sans,
    fontSize: typography.bodyLarge.fontSize,
    color: palette.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 100,
    maxHeight: 200,
    lineHeight: typography.bodyLarge.lineHeight,
    textAlignVertical: 'top',
  },
}));
