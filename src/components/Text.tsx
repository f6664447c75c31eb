import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '@/design/theme';
import type { ColorName, TypeName } from '@/design/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TypeName;
  color?: ColorName;
  centered?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  const { type, inks } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={type[variant].maxScale}
      style={[type[variant].style, inks[color], centered && styles.centered, style]}
      {...props}
    />
  );
});

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
