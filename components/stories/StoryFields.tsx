import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/ui/ColorDot';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { getValidationMessage } from '@/hooks/getValidationMessage';
import { MAX_STORY_NAME_LENGTH } from '@/models/limits';
import type { StoryInput } from '@/models/story';

import { StoryColorPicker } from './StoryColorPicker';

interface StoryFieldsProps {
  control: Control<StoryInput>;
  label: string;
  autoFocus?: boolean;
  hasColorPicker?: boolean;
  /** A control at the end of the name field. */
  trailing?: ReactNode;
  onSubmit: () => void;
}

export function StoryFields({
  control,
  hasColorPicker = true,
  onSubmit,
  ...fieldProps
}: StoryFieldsProps): ReactNode {
  const { t } = useTranslation();
  const name = useController({ control, name: 'name' });
  const color = useController({ control, name: 'color' });
  return (
    <View style={styles.fields}>
      <TextField
        value={name.field.value}
        placeholder={t('stories.namePlaceholder')}
        lengthLimit={MAX_STORY_NAME_LENGTH}
        errorMessage={getValidationMessage(name.fieldState.error)}
        leading={<ColorDot color={color.field.value} size={10} />}
        returnKeyType="done"
        onChangeText={name.field.onChange}
        onSubmitEditing={() => onSubmit()}
        {...fieldProps}
      />
      {hasColorPicker && (
        <StoryColorPicker selectedColor={color.field.value} onChange={color.field.onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
