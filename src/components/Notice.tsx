import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';
import { Icon, type IconName } from './Icon';
import { SOFT_FILLS, type Tone } from './Pill';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  text: string;
  testID?: string;
  /** A button that puts it right. */
  children?: ReactNode;
}

export function Notice({
  icon,
  tone = 'secondary',
  title,
  text,
  testID,
  children,
}: NoticeProps): ReactElement {
  const { colors, isCramped } = useTheme();
  return (
    <View testID={testID} style={[styles.notice, { backgroundColor: colors[SOFT_FILLS[tone]] }]}>
      {!isCramped && <Icon name={icon} color={tone} />}
      <View style={[layout.fill, layout.spread]}>
        <View style={styles.words}>
          {title && <Text variant="strong">{title}</Text>}
          <Text variant="caption" color="secondary">
            {text}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.medium,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
