import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** The next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.disc}>
        <Icon name={icon} size={40} color="brand" />
      </View>
      <Text role="heading" variant="section" centered style={styles.words}>
        {title}
      </Text>
      {text && (
        <Text color="secondary" centered style={styles.words}>
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xxl,
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
  },
  disc: {
    padding: SPACE.lg,
    borderRadius: RADIUS.large,
    backgroundColor: colors.brandSoft,
    marginBottom: SPACE.xxs,
  },
  words: { alignSelf: 'stretch' },
}));
