import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Switch, View, type ViewProps } from 'react-native';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { useLocale } from '@/i18n/LocaleProvider';
import { Box } from '../Box';
import { RowWords, settingRow, type Wording } from './RowWords';

interface SwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
  testID: string;
}

export function SwitchRow({ value, onChange, testID, ...words }: Wording & SwitchProps): ReactElement {
  const { colors } = useTheme();
  const { isRtl } = useLocale();
  return (
    <Box style={settingRow}>
      {/* A thumb may press the words too. For a screen reader and a keyboard, the switch is the one control. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[layout.fill, layout.row, styles.words]}
      >
        <RowWords {...words} />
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
  words: { minHeight: 44 },
  browserSwitch: { height: 24 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
