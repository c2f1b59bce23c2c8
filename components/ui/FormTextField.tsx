import type { ComponentProps, ReactNode } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { getValidationMessage } from '@/hooks/getValidationMessage';

import { TextField } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof TextField>,
  'value'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** The ref lets the form focus an invalid field, which scrolls its error into view. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          errorMessage={getValidationMessage(fieldState.error)}
          onChangeText={field.onChange}
          {...fieldProps}
        />
      )}
    />
  );
}
