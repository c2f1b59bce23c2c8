import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { MAX_OBSTACLE_TITLE_LENGTH, MAX_OBSTACLE_DETAIL_LENGTH } from '@/models/limits';
import type { ObstacleInput } from '@/models/obstacle';

interface ObstacleTextFieldsProps {
  control: Control<ObstacleInput>;
  autoFocus: boolean;
}

export function ObstacleTextFields({ control, autoFocus }: ObstacleTextFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('obstacles.editor.title')}
        placeholder={t('obstacles.editor.titlePlaceholder')}
        lengthLimit={MAX_OBSTACLE_TITLE_LENGTH}
        autoFocus={autoFocus}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="detail"
        label={t('obstacles.editor.detail')}
        placeholder={t('obstacles.editor.detailPlaceholder')}
        lengthLimit={MAX_OBSTACLE_DETAIL_LENGTH}
        isOptional
        multiline
      />
    </>
  );
}
