import { useTheme } from '@/design/theme';
import { useCss } from '../host/useCss';
import { RowWords, settingRow } from './RowWords';
import type * as Phone from './SwitchRow';

/** A label, so that a thumb may press the words too. `BROWSER_RULES` draws the switch. */
export const SwitchRow: typeof Phone.SwitchRow = function SwitchRow({ value, onChange, testID, ...words }) {
  const { colors } = useTheme();
  return (
    <label className={`box ${useCss(settingRow).className}`}>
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
    </label>
  );
};
