import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

interface CountedTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** The form's schema enforces it, so that pasted text is never cut. */
  characterLimit: number;
}

/** A multiline field with a character counter. */
export function CountedTextField<Input extends FieldValues, Output>({
  characterLimit,
  ...props
}: CountedTextFieldProps<Input, Output>): ReactElement {
  const text: string = useWatch({ control: props.control, name: props.name });
  return <FormTextField multiline hint={`${text.length} / ${characterLimit}`} {...props} />;
}
