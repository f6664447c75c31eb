import { View } from 'react-native';
import { useTheme } from '@/design/theme';
import { RowWords, settingRow } from './RowWords';
import type * as Phone from './SwitchRow';

const SWITCH_RULES = `
  .switch {
    appearance: none; forced-color-adjust: none; cursor: pointer; flex: none;
    box-sizing: border-box; width: 48px; height: 28px; margin: 0; padding: 3px; border-radius: 14px;
  }
  .switch::before {
    content: ''; display: block; width: 22px; height: 22px;
    border-radius: 50%; background: currentColor; transition: margin 0.1s;
  }
  .switch:checked::before { margin-inline-start: 20px; }`;

/**
 * The browser's own checkbox in a label, so that a thumb may press the words too.
 * react-native-web's Switch puts its thumb outside the track when the line runs from the right.
 */
export const SwitchRow: typeof Phone.SwitchRow = function SwitchRow({ value, onChange, testID, ...words }) {
  const { colors } = useTheme();
  return (
    <label>
      <style href="switch" precedence="default">
        {SWITCH_RULES}
      </style>
      <View style={settingRow}>
        <RowWords {...words} />
        <input
          type="checkbox"
          role="switch"
          className="switch"
          aria-label={words.title}
          checked={value}
          onChange={({ target }) => onChange(target.checked)}
          style={{ color: colors.onBar, backgroundColor: value ? colors.bar : colors.outline }}
          data-testid={testID}
        />
      </View>
    </label>
  );
};
