import type { ReactElement, ReactNode } from 'react';
import { layout } from '@/design/layout';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, useBoxStyles, type FieldProps } from './Field';

interface SelectFieldProps extends FieldProps {
  text: string;
  icon: IconName;
  onPress: () => void;
  testID?: string;
  /** A picker that opens beneath it. */
  children?: ReactNode;
}

/** A field whose value is picked rather than typed. */
export function SelectField({
  text,
  icon,
  onPress,
  testID,
  children,
  ...field
}: SelectFieldProps): ReactElement {
  const { box, invalid } = useBoxStyles();
  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}, ${text}`}
        onPress={onPress}
        testID={testID}
        style={[box, layout.tightRow, Boolean(field.error) && invalid]}
      >
        <Text style={layout.fill}>{text}</Text>
        <Icon name={icon} />
      </Touchable>
      {children}
    </Field>
  );
}
