import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/design/tokens';
import { Chip } from '../Chip';

interface ChoiceChipsProps<Value> {
  label: string;
  values: readonly Value[];
  chosen: Value | readonly Value[];
  titleOf: (value: Value) => string;
  onPress: (value: Value) => void;
  /** Each chip's test id is this, a dash and its value. */
  testID: string;
}

/** Radio buttons for one chosen value, checkboxes for a list of them. */
export function ChoiceChips<Value extends string | number>({
  label,
  values,
  chosen,
  titleOf,
  onPress,
  testID,
}: ChoiceChipsProps<Value>): ReactElement {
  const isMany = typeof chosen === 'object';
  return (
    <View role={isMany ? 'group' : 'radiogroup'} accessibilityLabel={label} style={chipRow}>
      {values.map((value) => (
        <Chip
          key={value}
          role={isMany ? 'checkbox' : 'radio'}
          title={titleOf(value)}
          isActive={isMany ? chosen.includes(value) : chosen === value}
          onPress={() => onPress(value)}
          testID={`${testID}-${value}`}
        />
      ))}
    </View>
  );
}

/** No gap between lines, since a chip's touch target is taller than the chip. */
export const { chipRow } = StyleSheet.create({
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
});
