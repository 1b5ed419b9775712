import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { DateTimeField, type FieldProps } from '../common';

interface FormDateFieldProps<Input extends FieldValues, Output> extends FieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  minimumDate: string;
  /** A field that is validated again when this one changes. */
  dependentName?: FieldPath<Input>;
}

/** A date picker bound to a `YYYY-MM-DD` field of a form. */
export function FormDateField<Input extends FieldValues, Output>({
  control,
  name,
  dependentName,
  ...props
}: FormDateFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  return (
    <DateTimeField
      mode="date"
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
