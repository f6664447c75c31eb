import type { ReactElement } from 'react';
import { layout } from '@/design/layout';
import type { ColorName } from '@/design/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Pick<
  TouchableProps,
  'label' | 'onPress' | 'onPressIn' | 'testID' | 'disabled' | 'repeats'
> & {
  icon: IconName;
  color?: ColorName;
  size?: number;
};

export const IconButton = ({
  icon,
  color = 'secondary',
  size,
  disabled,
  ...props
}: IconButtonProps): ReactElement => (
  <Touchable disabled={disabled} style={layout.centered} {...props}>
    <Icon name={icon} size={size} color={disabled ? 'hairline' : color} />
  </Touchable>
);
