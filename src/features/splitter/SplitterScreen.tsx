import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/components/IconButton';
import type { ScreenProps } from '@/components/routes';
import { Screen } from '@/components/Screen';
import { useLocale } from '@/i18n/LocaleProvider';
import { currentReading, draftStore, mayReplaceDraft, startDraft } from './draft';
import { splitBill } from './splitActions';
import { SplitFields } from './SplitFields';

async function clearForm(): Promise<void> {
  if (await mayReplaceDraft()) startDraft();
}

export function SplitterScreen({ navigation, route }: ScreenProps<'Splitter'>): ReactElement {
  const { t } = useLocale();
  const serial = useStore(draftStore, (draft) => draft.serial);
  const isEditing = useStore(draftStore, ({ original }) => original !== null);

  const source = route.params?.from;
  useEffect(() => {
    if (!source) return;
    navigation.setParams({ from: undefined });
    void splitBill(source);
  }, [source, navigation]);

  // The draft goes with its form, as it does when all data is deleted.
  useEffect(() => () => startDraft(), []);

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
    <Screen title={isEditing ? t('split.editTitle') : t('tab.splitter')} actions={actions}>
      <SplitFields
        key={serial}
        onCalculate={() => navigation.navigate('SplitResult', { split: currentReading().split })}
      />
    </Screen>
  );
}
