import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { themedStyles, useTheme } from '@/design/theme';
import type { ColorName, TypeName } from '@/design/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TypeName;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  const { type } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      allowFontScaling={false}
      style={[type[variant], styles[color], centered && styles.centered, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  ...(Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
    ColorName,
    { color: string }
  >),
  centered: { textAlign: 'center' as const },
}));
