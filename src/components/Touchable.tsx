// Cheaper to run again than for the compiler to remember.
'use no memo';

import { useRef, type ReactElement } from 'react';
import { useHostButton } from './host/host';
import type { HostButtonProps } from './host/HostProps';
import { acceptTap } from './recentTap';

export interface TouchableProps extends HostButtonProps {
  onPress: () => void;
  /** For a stepper, where every tap counts. Otherwise the second half of a double tap does nothing. */
  repeats?: boolean;
}

/** Everything that can be tapped: it has a label and a role, is a thumb high, and shows that it is pressed. */
export function Touchable(props: TouchableProps): ReactElement {
  const { role = 'button', repeats = role !== 'button' && role !== 'radio', onPress } = props;
  const control = useRef(null);
  return useHostButton(props, (event) => (repeats || acceptTap(control, event)) && onPress());
}
