import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface Wording {
  icon?: IconName;
  title: string;
  caption?: string;
  isDestructive?: boolean;
}

export function RowWords({ icon, title, caption, isDestructive }: Wording): ReactElement {
  const { isCramped } = useTheme();
  return (
    <>
      {icon && !isCramped && <Icon name={icon} color={isDestructive ? 'danger' : 'brand'} />}
      <View style={layout.fill}>
        <Text color={isDestructive ? 'danger' : 'text'}>{title}</Text>
        {caption && (
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        )}
      </View>
    </>
  );
}

export const { settingRow } = StyleSheet.create({
  settingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 56,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
});
