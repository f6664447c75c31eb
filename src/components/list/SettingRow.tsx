import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Switch, View, type ViewProps } from 'react-native';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { Box } from '../Box';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Wording {
  icon?: IconName;
  title: string;
  caption?: string;
  isDestructive?: boolean;
}

function Words({ icon, title, caption, isDestructive }: Wording): ReactElement {
  const { isCramped } = useTheme();
  return (
    <>
      {icon && !isCramped && <Icon name={icon} color={isDestructive ? 'danger' : 'brand'} />}
      <Box style={layout.fill}>
        <Text color={isDestructive ? 'danger' : 'text'}>{title}</Text>
        {caption && (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        )}
      </Box>
    </>
  );
}

const Chevron = (): ReactElement | null =>
  useTheme().isCramped ? null : <Icon name="chevron-right" color="faint" />;

interface PressProps {
  onPress: () => void;
  disabled?: boolean;
  testID?: string;
}

const labelOf = ({ title, caption }: Wording): string => (caption ? `${title}, ${caption}` : title);

/** A row that opens or does something. Its caption shows the current value. */
export const SettingRow = ({ onPress, disabled, testID, ...words }: Wording & PressProps): ReactElement => (
  <Touchable label={labelOf(words)} onPress={onPress} disabled={disabled} testID={testID} style={styles.row}>
    <Words {...words} />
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
    style={styles.row}
  >
    {start}
    <Words {...words} />
    {isChosen && <Icon name="check" color="brand" />}
  </Touchable>
);

interface SwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

export function SwitchRow({ value, onChange, testID, ...words }: Wording & SwitchProps): ReactElement {
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  return (
    <Box style={styles.row}>
      {/* A thumb may press the words too. For a screen reader and a keyboard, the switch is the one control. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[layout.fill, layout.row, styles.words]}
      >
        <Words {...words} />
      </Pressable>
      <View {...(BROWSER_FRAME as ViewProps)} style={BROWSER_FRAME && isRtl && styles.mirrored}>
        <Switch
          aria-label={words.title}
          value={value}
          onValueChange={onChange}
          testID={testID}
          trackColor={{ false: colors.outline, true: colors.bar }}
          thumbColor={colors.onBar}
          {...(Platform.OS === 'web' && { activeThumbColor: colors.onBar, style: styles.browserSwitch })}
        />
      </View>
    </Box>
  );
}

// react-native-web's switch slides out of its track when the page is right to left, so it is
// laid out left to right and then mirrored.
const BROWSER_FRAME = Platform.OS === 'web' ? { dir: 'ltr' } : undefined;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 56,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  words: { minHeight: 44 },
  browserSwitch: { height: 24 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
