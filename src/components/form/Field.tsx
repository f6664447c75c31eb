import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '@/design/layout';
import { themedStyles } from '@/design/theme';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/design/tokens';
import { LiveText } from '../LiveText';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, with its error or hint beneath. */
export const Field = ({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement => (
  <View style={[layout.tightStack, style]}>
    <Text variant="label" color="secondary">
      {label}
    </Text>
    {children}
    {error && (
      <LiveText role="alert" variant="caption" color="danger">
        {error}
      </LiveText>
    )}
    {!error && hint && (
      <Text variant="caption" color="secondary">
        {hint}
      </Text>
    )}
  </View>
);

export const useBoxStyles = themedStyles((colors) => ({
  box: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.small,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
}));
