import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';
import { memoize } from '@/domain/shared/memoize';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HEIGHT = 40;
const BORDER = 1;

/** Without icons, a chip is its text alone, padded to the same height. */
const paddingAround = memoize((lineHeight: number) => ({
  paddingVertical: Math.max(SPACE.xxs, (HEIGHT - lineHeight) / 2 - BORDER),
}));

interface ChipProps {
  title: string;
  label?: string;
  onPress: () => void;
  onPressIn?: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  isActive?: boolean;
  icon?: IconName;
  endIcon?: IconName;
  testID?: string;
}

export function Chip({
  title,
  label = title,
  role = 'button',
  isActive = false,
  icon,
  endIcon,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { lineHeight } = useTheme().type.label;
  const pill = [styles.pill, isActive && styles.active];
  const color = isActive ? 'brand' : 'secondary';
  const box = isActive ? 'check-box' : 'check-box-outline-blank';
  const startIcon = role === 'checkbox' ? box : icon;
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isActive}
      style={styles.target}
      {...props}
    >
      {startIcon || endIcon ? (
        <View style={[pill, styles.withIcons]}>
          {startIcon && <Icon name={startIcon} size={18} color={color} />}
          <Text variant="label" color={color} style={styles.title}>
            {title}
          </Text>
          {endIcon && <Icon name={endIcon} size={18} color={color} />}
        </View>
      ) : (
        <Text variant="label" color={color} centered style={[pill, paddingAround(lineHeight)]}>
          {title}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { maxWidth: '100%', paddingVertical: SPACE.xxs, borderRadius: RADIUS.large },
  pill: {
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.large,
    borderWidth: BORDER,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  withIcons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: HEIGHT,
    paddingVertical: SPACE.xxs,
  },
  active: { backgroundColor: colors.brandSoft, borderColor: colors.brand },
  title: { flexShrink: 1, minWidth: 0 },
}));
