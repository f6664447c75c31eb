import type { ComponentType, ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/design/theme';
import { Field, useBoxStyles, type FieldProps } from './Field';
import { useInputText } from './inputText';

/** The plain input, or the one that a sheet needs. */
export type InputComponent = ComponentType<TextInputProps>;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onChange'> {
  onChange: (text: string) => void;
  Input?: InputComponent;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  onChange,
  Input = TextInput,
  ...props
}: TextFieldProps): ReactElement {
  const { box, invalid } = useBoxStyles();
  const text = useInputText();
  // A placeholder cannot wrap, and the label says what the field is for.
  const { isCramped } = useTheme();
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        onChangeText={onChange}
        style={[box, text.style, props.multiline && styles.multiline, Boolean(error) && invalid]}
        {...text.props}
        {...props}
        placeholder={isCramped ? undefined : props.placeholder}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 96, textAlignVertical: 'top' } });
