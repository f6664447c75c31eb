// Cheaper to run again than for the compiler to remember.
'use no memo';

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/design/theme';
import type { ColorName, TypeName } from '@/design/tokens';
import { useHostText } from './host/host';
import type { HostTextProps } from './host/HostProps';

export interface TextProps extends HostTextProps {
  variant?: TypeName;
  color?: ColorName;
  centered?: boolean;
}

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', color = 'text', centered, style } = props;
  const { type, inks } = useTheme();
  return useHostText(props, [type[variant], inks[color], centered && styles.centered, style]);
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
