import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import type { ScreenProps } from '@/components/routes';
import { Screen } from '@/components/Screen';
import type { SplitSource } from '@/components/splitterRoutes';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { splitBill } from './splitActions';
import { useSplitDraft } from './SplitDraft';
import { SplitFields } from './SplitFields';

export function SplitterScreen({ navigation, route }: ScreenProps<'Splitter'>): ReactElement {
  const { t } = useLocale();
  const draft = useSplitDraft();
  const { form } = draft;

  const source = route.params?.from;
  const fillFrom = useEffectEvent(async (bill: SplitSource) => {
    const reopened = await splitBill(draft, bill);
    if (reopened) navigation.navigate('SplitResult', { reopened });
  });
  useEffect(() => {
    if (!source) return;
    navigation.setParams({ from: undefined });
    void fillFrom(source);
  }, [source, navigation]);

  async function clearForm(): Promise<void> {
    if (await draft.mayReplace()) draft.start();
  }

  const calculate = (): Promise<void> =>
    form.handleSubmit((split) => {
      draft.setCalculated(split);
      navigation.navigate('SplitResult');
    })();

  const actions = (
    <>
      <IconButton
        icon="note-add"
        color="onBar"
        label={t('split.new')}
        onPress={clearForm}
        testID="split-clear"
      />
      {/* Under its icon, the label leaves the title room on a narrow phone. */}
      <Touchable
        label={t('split.savedAndOwed')}
        onPress={() => navigation.navigate('SavedSplits')}
        testID="open-saved-splits"
        style={[layout.centered, styles.saved]}
      >
        <Icon name="payments" color="onBar" />
        <Text variant="fixed" color="onBar" centered>
          {t('split.savedAndOwed')}
        </Text>
      </Touchable>
    </>
  );

  return (
    <Screen title={draft.original ? t('split.editTitle') : t('tab.splitter')} actions={actions}>
      <SplitFields key={draft.serial} form={form} onCalculate={calculate} />
    </Screen>
  );
}

const styles = StyleSheet.create({ saved: { maxWidth: 120, paddingHorizontal: SPACE.xs } });
