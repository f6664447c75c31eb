import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { themedStyles } from '@/design/theme';
import { RADIUS, SPACE, type ColorName } from '@/design/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  filled: 'onBrand',
  outlined: 'brand',
  link: 'brand',
  danger: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  title: string;
  /** What a screen reader says, where the title is not enough out of context. */
  label?: string;
  onPress: TouchableProps['onPress'];
  kind?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  disabled?: boolean;
  /** Disables it without turning it grey, while work runs that it did not start itself. */
  busy?: boolean;
  /** For a stepper, where every tap counts. */
  repeats?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  label = title,
  kind = 'filled',
  icon,
  disabled,
  busy,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = disabled ? 'faint' : CONTENT_COLORS[kind];
  return (
    <Touchable
      label={label}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], disabled && styles.disabled, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text variant={kind === 'link' ? 'label' : 'strong'} color={color} centered style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.medium,
  },
  filled: { backgroundColor: colors.brand },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  danger: { borderWidth: 1, borderColor: colors.danger },
  link: { paddingHorizontal: SPACE.xxs },
  disabled: { backgroundColor: colors.tint, borderColor: colors.hairline },
  title: { flexShrink: 1, minWidth: 0 },
}));
