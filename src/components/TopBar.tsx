import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/design/layout';
import { themedStyles } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface TopBarProps {
  title: string;
  onBack?: () => void;
  /** For a form, which is left without saving rather than gone back from. */
  onCancel?: () => void;
  actions?: ReactNode;
}

/** The app's own bar rather than the system's, which cannot change direction without a restart. */
export function TopBar({ title, onBack, onCancel, actions }: TopBarProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={[layout.column, styles.content]}>
        {onBack && (
          <IconButton
            icon="arrow-back"
            color="onBar"
            label={t('common.back')}
            onPress={onBack}
            testID="back"
          />
        )}
        {onCancel && (
          <IconButton
            icon="close"
            color="onBar"
            label={t('common.cancel')}
            onPress={onCancel}
            testID="cancel"
          />
        )}
        <Text
          role="heading"
          variant="bar"
          color="onBar"
          style={[styles.title, !onBack && !onCancel && styles.alone]}
        >
          {title}
        </Text>
        {actions}
      </View>
    </View>
  );
}

export function BarAction({
  title,
  ...props
}: { title: string } & Pick<TouchableProps, 'onPress' | 'disabled' | 'testID'>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={title} style={[layout.centered, styles.action]} {...props}>
      <View style={styles.actionPill}>
        <Text variant="barAction" color="bar">
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.bar },
  content: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACE.xxs },
  title: { flex: 1, minWidth: 0, marginHorizontal: SPACE.xxs, paddingVertical: SPACE.xxs },
  action: { paddingHorizontal: SPACE.xs, borderRadius: RADIUS.large },
  actionPill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onBar,
  },
  alone: { marginHorizontal: SPACE.sm },
}));
