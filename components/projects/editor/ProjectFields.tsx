import type { ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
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
      <FormTextField
        control={form.control}
        name="name"
        label={t('projects.editor.name')}
        placeholder={t('projects.editor.namePlaceholder')}
        lengthLimit={MAX_PROJECT_NAME_LENGTH}
        autoFocus={shouldFocusName}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('projects.editor.description')}
        placeholder={t('projects.editor.descriptionPlaceholder')}
        lengthLimit={MAX_PROJECT_DESCRIPTION_LENGTH}
        isOptional
        multiline
      />
      <Controller
        control={form.control}
        name="startDate"
        render={({ field }) => <StartDateField value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
