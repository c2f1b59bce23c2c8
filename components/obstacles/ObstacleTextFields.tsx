import type { ReactNode } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { getValidationMessage } from '@/hooks/getValidationMessage';
import { MAX_OBSTACLE_TITLE_LENGTH, MAX_OBSTACLE_DETAIL_LENGTH } from '@/models/limits';
import type { ObstacleInput } from '@/models/obstacle';

interface ObstacleTextFieldsProps {
  control: Control<ObstacleInput>;
  autoFocus: boolean;
}

/** The refs let the form focus an invalid field, which scrolls its error into view. */
export function ObstacleTextFields({ control, autoFocus }: ObstacleTextFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Controller
        control={control}
        name="title"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('obstacles.editor.title')}
            value={field.value}
            placeholder={t('obstacles.editor.titlePlaceholder')}
            lengthLimit={MAX_OBSTACLE_TITLE_LENGTH}
            errorMessage={getValidationMessage(fieldState.error)}
            autoFocus={autoFocus}
            returnKeyType="done"
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="detail"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('obstacles.editor.detail')}
            value={field.value}
            placeholder={t('obstacles.editor.detailPlaceholder')}
            lengthLimit={MAX_OBSTACLE_DETAIL_LENGTH}
            errorMessage={getValidationMessage(fieldState.error)}
            isOptional
            multiline
            onChangeText={field.onChange}
          />
        )}
      />
    </>
  );
}
