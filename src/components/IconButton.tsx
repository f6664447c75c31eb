import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '@/design/layout';
import { RADIUS, type ColorName } from '@/design/tokens';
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
  <Touchable disabled={disabled} style={[layout.centered, styles.round]} {...props}>
    <Icon name={icon} size={size} color={disabled ? 'hairline' : color} />
  </Touchable>
);

const styles = StyleSheet.create({ round: { borderRadius: RADIUS.large } });
