import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from '@/components/ui/field';

export interface Controlled<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field of a form, with the schema's error beside it. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Controlled<Values, Output> & FieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      {...rest}
      error={fieldState.error?.message ?? rest.error}
    />
  );
}
