import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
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

/** Draws nothing of the app before the first unlock. Later it only hides it, so that what was typed is kept. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const isOn = useSetting('appLock');
  const isLocked = useStore(lockStore, ({ isOpen }) => isOn && !isOpen);
  const isCovered = useStore(lockStore, ({ isObscured }) => isLocked || (isOn && isObscured));
  const [wasOpen, setWasOpen] = useState(!isLocked);
  if (!isLocked && !wasOpen) setWasOpen(true);
  useEffect(() => (isOn ? followLock() : undefined), [isOn]);
  return (
    <>
      <View style={layout.fill} collapsable={false} aria-hidden={isCovered}>
        {wasOpen && children}
      </View>
      {isCovered && <Cover isLocked={isLocked} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    backgroundColor: colors.page,
  },
}));
