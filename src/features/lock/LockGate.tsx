import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { themedStyles } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { leaveApp } from '@/platform/lock';
import { onDismissKey } from '@/platform/shell';
import { followLock, lockStore, unlock } from '@/state/lock';
import { useSetting } from '@/state/settings';

function UnlockButton(): ReactElement {
  const { t } = useLocale();
  useEffect(() => {
    Keyboard.dismiss();
    // Android's back button would otherwise work the screens underneath.
    return onDismissKey(leaveApp);
  }, []);
  return <Button title={t('lock.unlock')} kind="outlined" onPress={unlock} testID="unlock" />;
}

function Cover({ isLocked }: { isLocked: boolean }): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]} testID="lock-cover">
      <Icon name="lock-outline" size={48} color="brand" />
      <Text role="heading" variant="emphasis" centered>
        {t('app.name')}
      </Text>
      {isLocked && <UnlockButton />}
    </View>
  );
}

/** Hides the app while it is locked or in the switcher. It stays mounted, so that what was typed is kept and reminders are still set. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isOn = useSetting('appLock');
  const isLocked = useStore(lockStore, ({ isOpen }) => isOn && !isOpen);
  const isCovered = useStore(lockStore, ({ isObscured }) => isLocked || (isOn && isObscured));
  useEffect(() => (isOn ? followLock() : undefined), [isOn]);
  return (
    <>
      <View style={[layout.fill, isCovered && styles.hidden]} collapsable={false} aria-hidden={isCovered}>
        {children}
      </View>
      {isCovered && <Cover isLocked={isLocked} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    backgroundColor: colors.page,
  },
}));
