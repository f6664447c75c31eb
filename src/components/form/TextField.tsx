import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/design/theme';
import { Field, useBoxStyles, type FieldProps } from './Field';
import { useInputText } from './inputText';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** The plain input, or the one that a sheet needs. */
export type InputComponent = ComponentType<InputProps>;

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'style' | 'onChange'> {
  onChange: (text: string) => void;
  Input?: InputComponent;
  /** A button that stands after the input. */
  action?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  style,
  value,
  onChange,
  Input = TextInput,
  action,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { box, invalid } = useBoxStyles();
  const text = useInputText(value, onChange);
  // A placeholder cannot wrap, and the label says what the field is for.
  const { isCramped } = useTheme();
  const input = (
    <Input
      aria-label={label}
      aria-invalid={Boolean(error)}
      style={[
        box,
        text.style,
        props.multiline && styles.multiline,
        Boolean(action) && styles.beforeAction,
        Boolean(error) && invalid,
      ]}
      {...text.props}
      {...props}
      onBlur={(event) => {
        text.props.onBlur?.(event);
        onBlur?.(event);
      }}
      placeholder={isCramped ? undefined : props.placeholder}
    />
  );
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      {action ? (
        <View style={styles.withAction}>
          {input}
          {action}
        </View>
      ) : (
        input
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  withAction: { flexDirection: 'row', alignItems: 'center' },
  beforeAction: { flex: 1, minWidth: 0 },
});
