import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { CardSlice, placeOf } from '@/components/list/CardSlice';
import { showToast } from '@/components/overlay/toast';
import { Body, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { saveSplit } from '@/state/splits';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { breakDown } from '@/domain/split';
import { useLocale } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/components/routes';
import { copyText } from '@/platform/clipboard';
import { shareText } from '@/platform/sharing';
import { commit } from '@/components/commit';
import { useSingleFlight } from '@/components/useSingleFlight';
import { SplitSums } from './SplitSums';
import { splitText, splitTitle } from './splitText';

export function SplitResultScreen({ navigation, route }: ScreenProps<'SplitResult'>): ReactElement {
  const { split, isReopened = false } = route.params;
  const locale = useLocale();
  const { t, format } = locale;
  const [isSaved, setSaved] = useState(isReopened);
  const [isBusy, run] = useSingleFlight();
  const { currency } = split;
  const { people } = breakDown(split);
  const detail = (name: string, amount: number): string =>
    t('common.nameAndValue', { name, value: format.money({ amount, currency }) });

  async function copy(confirmation: string): Promise<void> {
    const isCopied = await copyText(splitText(locale, split)).catch(() => false);
    showToast(isCopied ? confirmation : t('split.copyFailed'), { isError: !isCopied });
  }

  async function share(): Promise<void> {
    if (!(await shareText(splitText(locale, split)).catch(() => false))) await copy(t('split.copiedInstead'));
  }

  async function save(): Promise<void> {
    if (!(await commit(() => saveSplit(split)))) return;
    setSaved(true);
    showToast(t('split.savedToast'));
  }

  return (
    <Screen title={t('split.resultTitle')} onBack={navigation.goBack}>
      <Body>
        <View style={layout.stack}>
          <Text role="heading" variant="section">
            {format.userText(splitTitle(locale, split))}
          </Text>
          <View>
            {people.map(({ name, share: own, tip, total }, index) => (
              <CardSlice key={index} {...placeOf(index, people.length)}>
                <View accessible style={styles.person}>
                  <View style={layout.spread}>
                    <Text variant="strong" style={layout.shrink}>
                      {format.userText(name)}
                    </Text>
                    <Amount
                      money={{ amount: total, currency }}
                      variant="emphasis"
                      testID="split-person-total"
                    />
                  </View>
                  <Text variant="caption" color="secondary">
                    {format.facts(detail(t('split.share'), own), detail(t('split.tip'), tip))}
                  </Text>
                </View>
              </CardSlice>
            ))}
          </View>
          <SplitSums split={split} />
          <View style={layout.wrap}>
            <Button
              title={t('common.share')}
              icon="share"
              onPress={() => void share()}
              testID="split-share"
              style={styles.half}
            />
            <Button
              title={t('split.copy')}
              icon="content-copy"
              onPress={() => void copy(t('split.copied'))}
              testID="split-copy"
              style={styles.half}
            />
            {isReopened ? (
              <Button
                title={t('common.edit')}
                kind="outlined"
                onPress={() => navigation.popTo('Splitter', { split })}
                testID="split-edit"
                style={styles.half}
              />
            ) : (
              <Button
                title={isSaved ? t('split.saved') : t('common.save')}
                kind="outlined"
                onPress={() => run(save)}
                disabled={isSaved}
                busy={isBusy}
                testID="split-save"
                style={styles.half}
              />
            )}
            <Button
              title={t('split.new')}
              kind="outlined"
              onPress={() => navigation.popTo('Splitter', { isFormSpent: !isReopened })}
              testID="split-new"
              style={styles.half}
            />
          </View>
        </View>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  person: { padding: SPACE.sm, paddingHorizontal: SPACE.md },
  half: { flexGrow: 1, minWidth: '45%' },
});
