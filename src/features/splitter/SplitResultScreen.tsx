import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { confirmDiscard } from '@/components/overlay/confirm';
import type { ScreenProps } from '@/components/routes';
import { Body, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { findSplit } from '@/domain/splits/changes';
import { sharesOf } from '@/domain/splits/debts';
import { namedLike } from '@/domain/splits/names';
import { haveSameTerms, type Split } from '@/domain/splits/split';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useSplitBook } from '@/state/splits';
import { choosePayer } from './debtActions';
import { PayerChoice } from './PayerChoice';
import { copyMessage, saveAsNew, saveChanges, shareMessage } from './splitActions';
import { useSplitDraft } from './SplitDraft';
import { formOfNextMonth, formOfSplit, type SplitForm } from './splitForm';
import { SplitPeople } from './SplitPeople';
import { SplitSums } from './SplitSums';
import { splitText, splitTitle, useSplitDay } from './splitText';

export function SplitResultScreen({ navigation, route }: ScreenProps<'SplitResult'>): ReactElement | null {
  const reopened = route.params?.reopened;
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const dayOf = useSplitDay();
  const { isCramped } = useTheme();
  const draft = useSplitDraft();
  const terms = reopened ?? draft.calculated;
  const original = reopened ? null : draft.original;
  const changed = original && terms && !haveSameTerms(original.terms, terms) ? original : null;
  const savedId = changed ? undefined : (reopened ?? original)?.id;
  const book = useSplitBook({ enabled: savedId !== undefined }).data;
  const saved = book && findSplit(book, savedId);
  const split = saved ?? terms;
  if (!split) return null;
  const day = saved ? dayOf(saved) : split.date;
  const facts = locale.format.facts(day && format.day(day, today), split.group);

  async function fillForm(values: SplitForm, id?: string): Promise<void> {
    if (!(await draft.mayReplace())) return;
    draft.start(values, id);
    navigation.popTo('Splitter');
  }

  function edit(): Promise<void> | void {
    if (!reopened) return navigation.popTo('Splitter');
    const stored = saved ?? reopened;
    return fillForm(formOfSplit({ ...stored, date: dayOf(stored) }, locale), stored.id);
  }

  function startNextMonth(last: Split): Promise<void> {
    const days = namedLike(last, book?.splits ?? []).map(dayOf);
    return fillForm(formOfNextMonth(last, dayOf(last), days, locale));
  }

  async function startNew(): Promise<void> {
    if (!(await (savedId === undefined ? confirmDiscard(t) : draft.mayReplace()))) return;
    draft.start();
    navigation.popTo('Splitter');
  }

  // Their titles wrap, or a third row of buttons would crowd out the people.
  const wordy = isCramped ? styles.half : layout.flexible;
  const saveTitle = changed ? t('split.saveChanges') : t('common.save');
  const footer = (
    <View style={[layout.wrap, styles.footer]}>
      <Button
        title={t('common.share')}
        icon="share"
        onPress={() => void shareMessage(splitText(locale, split, today))}
        testID="split-share"
        style={styles.half}
      />
      <Button
        title={t('split.copy')}
        icon="content-copy"
        onPress={() => void copyMessage(splitText(locale, split, today))}
        testID="split-copy"
        style={styles.half}
      />
      <Button
        title={savedId === undefined ? saveTitle : t('split.saved')}
        kind="outlined"
        onPress={() => (changed ? saveChanges(draft, changed, split, today) : saveAsNew(draft, split, today))}
        disabled={savedId !== undefined}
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
                onPress={() => saveAsNew(draft, split, today)}
                testID="split-save-as-new"
              />
            </Notice>
          )}
          <View>
            <Text role="heading" variant="section">
              {format.userText(splitTitle(locale, split))}
            </Text>
            {facts !== '' && (
              <Text variant="caption" color="secondary" testID="split-facts">
                {facts}
              </Text>
            )}
          </View>
          <SplitPeople split={split} shares={book && saved ? sharesOf(book, saved.id) : []} />
          {saved && (
            <PayerChoice
              split={saved}
              onChoose={(position) => void choosePayer(saved.id, position)}
              testID="split-payer"
            />
          )}
          <SplitSums split={split} />
          {saved && (
            <Button
              title={t('split.useAgain')}
              kind="link"
              icon="autorenew"
              onPress={() => startNextMonth(saved)}
              testID="split-use-again"
            />
          )}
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
