import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { layout } from '@/design/layout';
import { themedStyles } from '@/design/theme';
import { RADIUS, SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { openQuestion } from '@/platform/dialogs.web';
import { Button } from '../Button';
import { Text } from '../Text';

export function DialogHost(): ReactElement | null {
  const question = useStore(openQuestion);
  const { isRtl } = useLocale();
  const styles = useStyles();
  if (!question) return null;
  const { title, message, cancelLabel, answers, answer } = question;
  return (
    // A new key for each question, so that the second of two in a row is announced too.
    <Modal key={title} transparent aria-label={title} onRequestClose={() => answer(null)}>
      <View style={[layout.fill, layout.centered, styles.scrim]} {...{ dir: isRtl ? 'rtl' : 'ltr' }}>
        <ScrollView
          testID="dialog"
          style={styles.card}
          contentContainerStyle={[layout.stack, styles.content]}
        >
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
          <Button title={cancelLabel} kind="outlined" onPress={() => answer(null)} testID="dialog-cancel" />
          {answers.map(({ value, label, destructive }) => (
            <Button
              key={value}
              title={label}
              kind={destructive ? 'danger' : 'filled'}
              onPress={() => answer(value)}
              testID={`dialog-${value}`}
            />
          ))}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim, padding: SPACE.md },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    borderRadius: RADIUS.large,
    backgroundColor: colors.card,
  },
  content: { padding: SPACE.lg },
}));
