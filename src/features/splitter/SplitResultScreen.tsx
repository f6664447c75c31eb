import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { confirmDiscard } from '@/components/overlay/confirm';
import type { ScreenProps } from '@/components/routes';
import { Body, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSingleFlight } from '@/components/useSingleFlight';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { haveSameTerms } from '@/domain/splits/split';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSplit } from '@/state/splits';
import { copyMessage, saveAsNew, saveChanges, shareMessage } from './splitActions';
import { useSplitDraft } from './SplitDraft';
import { formOfSplit } from './splitForm';
import { PayerChoice, SplitPeople } from './SplitPeople';
import { SplitSums } from './SplitSums';
import { splitText, splitTitle } from './splitText';

export function SplitResultScreen({ navigation, route }: ScreenProps<'SplitResult'>): ReactElement {
  const { split, reopenedId } = route.params;
  const locale = useLocale();
  const { t, format } = locale;
  const [isBusy, run] = useSingleFlight();
  const isReopened = reopenedId !== undefined;
  const draft = useSplitDraft();
  const original = isReopened ? null : draft.original;
  const changed = original && !haveSameTerms(original.terms, split) ? original : null;
  const savedId = changed ? undefined : (reopenedId ?? original?.id);
  const saved = useSplit(savedId);

  async function edit(): Promise<void> {
    if (isReopened) {
      if (!(await draft.mayReplace())) return;
      draft.start(formOfSplit(saved ?? split, locale), reopenedId);
    }
    navigation.popTo('Splitter');
  }

  async function startNew(): Promise<void> {
    if (!(await (savedId === undefined ? confirmDiscard(t) : draft.mayReplace()))) return;
    draft.start();
    navigation.popTo('Splitter');
  }

  // Their titles wrap, or a third row of buttons would crowd out the people.
  const wordy = useTheme().isCramped ? styles.half : layout.flexible;
  const saveTitle = changed ? t('split.saveChanges') : t('common.save');
  const footer = (
    <View style={[layout.wrap, styles.footer]}>
      <Button
        title={t('common.share')}
        icon="share"
        onPress={() => void shareMessage(splitText(locale, saved ?? split))}
        testID="split-share"
        style={styles.half}
      />
      <Button
        title={t('split.copy')}
        icon="content-copy"
        onPress={() => void copyMessage(splitText(locale, saved ?? split))}
        testID="split-copy"
        style={styles.half}
      />
      <Button
        title={savedId === undefined ? saveTitle : t('split.saved')}
        kind="outlined"
        onPress={() => run(() => (changed ? saveChanges(draft, changed, split) : saveAsNew(draft, split)))}
        disabled={savedId !== undefined}
        busy={isBusy}
        testID="split-save"
        style={wordy}
      />
      <Button title={t('split.new')} kind="outlined" onPress={startNew} testID="split-new" style={wordy} />
    </View>
  );

  return (
    <Screen
      title={t('split.resultTitle')}
      onBack={navigation.goBack}
      actions={
        <IconButton icon="edit" color="onBar" label={t('common.edit')} onPress={edit} testID="split-edit" />
      }
    >
      <Body footer={footer}>
        <View style={layout.stack}>
          {changed && (
            <Notice
              icon="info-outline"
              text={t('split.replaces', { name: splitTitle(locale, changed.terms) })}
            >
              <Button
                title={t('split.saveAsNew')}
                kind="link"
                onPress={() => run(() => saveAsNew(draft, split))}
                busy={isBusy}
                testID="split-save-as-new"
              />
            </Notice>
          )}
          <Text role="heading" variant="section">
            {format.userText(splitTitle(locale, saved ?? split))}
          </Text>
          <SplitPeople split={saved ?? split} saved={saved} />
          {saved && <PayerChoice split={saved} />}
          <SplitSums split={saved ?? split} />
          {savedId === undefined && !changed && (
            <Text variant="caption" color="secondary">
              {t('split.saveToTrack')}
            </Text>
          )}
        </View>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACE.xxs },
  half: { flexGrow: 1, minWidth: '45%' },
});
