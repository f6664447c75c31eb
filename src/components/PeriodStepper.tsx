import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/design/layout';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';

interface Arrow {
  label: string;
  disabled: boolean;
}

interface PeriodStepperProps {
  title: string;
  /** The arrows' test ids are `previous-` and `next-` before this. */
  unit: 'month' | 'year';
  previous: Arrow;
  next: Arrow;
  onStep: (step: -1 | 1) => void;
  testID: string;
}

export const PeriodStepper = ({
  title,
  unit,
  previous,
  next,
  onStep,
  testID,
}: PeriodStepperProps): ReactElement => (
  <View style={layout.tightRow}>
    <IconButton
      icon="chevron-left"
      repeats
      onPress={() => onStep(-1)}
      testID={`previous-${unit}`}
      {...previous}
    />
    <LiveText variant="bar" centered style={layout.fill} testID={testID}>
      {title}
    </LiveText>
    <IconButton icon="chevron-right" repeats onPress={() => onStep(1)} testID={`next-${unit}`} {...next} />
  </View>
);
