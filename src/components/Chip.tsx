import type { ReactElement } from 'react';
import { themedStyles } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';
import { Box } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
      <Box style={[styles.chip, isActive && styles.active]}>
        {startIcon && <Icon name={startIcon} size={18} color={color} />}
        <Text variant="label" color={color} style={styles.title}>
          {title}
        </Text>
        {endIcon && <Icon name={endIcon} size={18} color={color} />}
      </Box>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { maxWidth: '100%', paddingVertical: SPACE.xxs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.large,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  active: { backgroundColor: colors.brandSoft, borderColor: colors.brand },
  title: { flexShrink: 1, minWidth: 0 },
}));
