import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';
import { Field, useBoxStyles } from './Field';
import type { MomentFieldProps } from './moment';

const BARE_INPUT = {
  flex: 1,
  minHeight: 46,
  minWidth: 0,
  width: '100%',
  boxSizing: 'border-box',
  padding: `0 ${SPACE.sm}px`,
  // The focus ring follows it.
  borderRadius: RADIUS.small,
  border: 0,
  background: 'none',
  fontFamily: 'system-ui',
} as const;
/** The browser's field cannot wrap, so it stops growing where a date would be cut. */
const MAX_FONT_SIZE = 26;

export function MomentField({
  mode,
  value,
  onChange,
  min,
  max,
  testID,
  ...field
}: MomentFieldProps): ReactElement {
  const { colors, type } = useTheme();
  const { box, invalid } = useBoxStyles();
  const fontSize = Math.min(type.body.fontSize, MAX_FONT_SIZE);
  return (
    <Field {...field}>
      <View style={[box, { paddingVertical: 0, paddingHorizontal: 0 }, Boolean(field.error) && invalid]}>
        <input
          type={mode}
          value={value}
          min={min}
          max={max}
          onChange={(event) => onChange(event.target.value)}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          data-testid={testID}
          style={{ ...BARE_INPUT, fontSize, color: colors.text }}
        />
      </View>
    </Field>
  );
}
