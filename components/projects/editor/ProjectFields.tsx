import type { ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { getValidationMessage } from '@/hooks/getValidationMessage';
import { MAX_PROJECT_DESCRIPTION_LENGTH, MAX_PROJECT_NAME_LENGTH } from '@/models/limits';
import type { ProjectInput } from '@/models/project';

import { StartDateField } from './StartDateField';

interface ProjectFieldsProps {
  form: UseFormReturn<ProjectInput>;
  shouldFocusName?: boolean;
}

export function ProjectFields({ form, shouldFocusName = false }: ProjectFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Controller
        control={form.control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('projects.editor.name')}
            placeholder={t('projects.editor.namePlaceholder')}
            value={field.value}
            lengthLimit={MAX_PROJECT_NAME_LENGTH}
            errorMessage={getValidationMessage(fieldState.error)}
            autoFocus={shouldFocusName}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={field.onChange}
            onSubmitEditing={() => form.setFocus('description')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="description"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('projects.editor.description')}
            placeholder={t('projects.editor.descriptionPlaceholder')}
            value={field.value}
            lengthLimit={MAX_PROJECT_DESCRIPTION_LENGTH}
            errorMessage={getValidationMessage(fieldState.error)}
            isOptional
            multiline
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="startDate"
        render={({ field }) => <StartDateField value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
