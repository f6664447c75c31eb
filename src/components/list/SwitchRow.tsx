import type { ReactElement } from 'react';
import { Pressable, Switch } from 'react-native';
import { useTheme } from '@/design/theme';
import { RowWords, settingRow, type Wording } from './RowWords';

interface SwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

/** A thumb may press the words too. For a screen reader and a keyboard, the switch is the one control. */
export function SwitchRow({ value, onChange, testID, ...words }: Wording & SwitchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={settingRow}>
      <RowWords {...words} />
      <Switch
        aria-label={words.title}
        value={value}
        onValueChange={onChange}
        testID={testID}
        trackColor={{ false: colors.outline, true: colors.bar }}
        thumbColor={colors.onBar}
      />
    </Pressable>
  );
}
