import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';
import { useField } from './useField';

export interface FormTextProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Ties a text field to its form. It takes the focus when it is the first one that is wrong. */
export function useTextBinding<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
): Pick<TextFieldProps, 'ref' | 'value' | 'onChange' | 'onBlur' | 'error'> {
  const { field, fieldState } = useField({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, onChange, onBlur, error: fieldState.error?.message };
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextProps<Values, Output>): ReactElement {
  return <TextField {...useTextBinding(control, name)} {...props} />;
}
