import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import type { ScreenProps } from '@/components/routes';
import { Screen } from '@/components/Screen';
import type { SplitSource } from '@/components/splitterRoutes';
import { useLocale } from '@/i18n/LocaleProvider';
import { splitBill } from './splitActions';
import { useSplitDraft } from './SplitDraft';
import { SplitFields } from './SplitFields';

export function SplitterScreen({ navigation, route }: ScreenProps<'Splitter'>): ReactElement {
  const { t } = useLocale();
  const draft = useSplitDraft();
  const { form } = draft;

  const source = route.params?.from;
  const fillFrom = useEffectEvent((bill: SplitSource) => splitBill(draft, bill));
  useEffect(() => {
    if (!source) return;
    navigation.setParams({ from: undefined });
    void fillFrom(source);
  }, [source, navigation]);

  async function clearForm(): Promise<void> {
    if (await draft.mayReplace()) draft.start();
  }

  const calculate = (): Promise<void> =>
    form.handleSubmit((split) => navigation.navigate('SplitResult', { split }))();

  const actions = (
    <>
      <IconButton
        icon="note-add"
        color="onBar"
        label={t('split.new')}
        onPress={clearForm}
        testID="split-clear"
      />
      <IconButton
        icon="bookmarks"
        color="onBar"
        label={t('split.savedTitle')}
        onPress={() => navigation.navigate('SavedSplits')}
        testID="open-saved-splits"
      />
    </>
  );

  return (
    <Screen title={draft.original ? t('split.editTitle') : t('tab.splitter')} actions={actions}>
      <SplitFields key={draft.serial} form={form} onCalculate={calculate} />
    </Screen>
  );
}
