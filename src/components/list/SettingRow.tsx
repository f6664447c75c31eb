import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '@/design/theme';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';
import { RowWords, settingRow, type Wording } from './RowWords';

const Chevron = (): ReactElement | null =>
  useTheme().isCramped ? null : <Icon name="chevron-right" color="faint" />;

interface PressProps {
  onPress: TouchableProps['onPress'];
  disabled?: boolean;
  testID?: string;
}

const labelOf = ({ title, caption }: Wording): string => (caption ? `${title}, ${caption}` : title);

/** A row that opens or does something. Its caption shows the current value. */
export const SettingRow = ({ onPress, disabled, testID, ...words }: Wording & PressProps): ReactElement => (
  <Touchable label={labelOf(words)} onPress={onPress} disabled={disabled} testID={testID} style={settingRow}>
    <RowWords {...words} />
    <Chevron />
  </Touchable>
);

/** One of several choices. */
export const ChoiceRow = ({
  onPress,
  onPressIn,
  testID,
  isChosen,
  start,
  ...words
}: Wording & PressProps & { isChosen: boolean; start?: ReactNode; onPressIn?: () => void }): ReactElement => (
  <Touchable
    role="radio"
    aria-checked={isChosen}
    label={labelOf(words)}
    onPress={onPress}
    onPressIn={onPressIn}
    testID={testID}
    style={settingRow}
  >
    {start}
    <RowWords {...words} />
    {isChosen && <Icon name="check" color="brand" />}
  </Touchable>
);
