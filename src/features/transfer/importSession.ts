import { createStore, type StoreApi } from 'zustand';
import { commit } from '@/components/commit';
import { closeSheet } from '@/components/overlay/sheets';
import { showToast } from '@/components/overlay/toast';
import type { Backup } from '@/domain/backup/backup';
import { hasOwnFiles, openImport } from '@/domain/importing/openImport';
import { planImport, type ImportPlan, type ImportSource } from '@/domain/importing/planImport';
import type { Answers } from '@/domain/listImport/questions';
import type { Settings } from '@/domain/settings/settings';
import { importWords } from '@/i18n/importWords';
import { now, today } from '@/platform/clock';
import { noteError } from '@/platform/errorLog';
import type { PickedFile } from '@/platform/files';
import { currentLocale } from '@/state/locale';
import { saveSettings, settingsStore } from '@/state/settings';
import { addBackup, readInventory, removeBackup } from '@/state/transfer';
import { askAtFirstBill } from '../reminders/permission';
import { stage, type ShowProgress } from './progress';

export interface ImportState {
  step: 'reading' | 'reviewing' | 'writing' | 'failed';
  progress: number;
  /** It stays in sight while a changed answer is being read. */
  plan?: ImportPlan;
  answers: Answers;
  /** Those of a backup that differ from the app's. */
  settings: Partial<Settings>;
  restoresSettings: boolean;
}

/** One import, from the picked files to the write. Nothing is stored before `confirm`. */
export interface ImportSession {
  store: StoreApi<ImportState>;
  answer: (answers: Answers) => void;
  confirm: () => Promise<void>;
}

async function readSource(files: readonly PickedFile[], show: ShowProgress): Promise<ImportSource> {
  const [stored, opened] = await Promise.all([
    readInventory(),
    openImport(files, importWords, stage(show, 0, 0.5)),
  ]);
  const { currency: defaultCurrency, defaultOffsets } = settingsStore.getState();
  const timestamp = new Date(now()).toISOString();
  return {
    ...opened,
    stored,
    words: importWords,
    today: today(),
    timestamp,
    defaultCurrency,
    defaultOffsets,
  };
}

function differing(settings: Partial<Settings>): Partial<Settings> {
  const current = settingsStore.getState();
  return Object.fromEntries(
    Object.entries(settings).filter(
      ([name, value]) => String(value) !== String(current[name as keyof Settings]),
    ),
  );
}

async function undo(additions: Backup): Promise<void> {
  if (await commit(() => removeBackup(additions))) showToast(currentLocale().t('transfer.undone'));
}

/** The data is stored by now, so a failure here says just what is missing. */
async function finishRestore(settings: Partial<Settings>, isWholeCopy: boolean): Promise<void> {
  try {
    await saveSettings({ ...settings, ...(isWholeCopy && { restoredOn: today() }) });
  } catch (error) {
    noteError('write', error);
    if (Object.keys(settings).length > 0)
      return showToast(currentLocale().t('backup.settingsFailed'), { isError: true });
  }
  showToast(currentLocale().t('transfer.imported'));
}

export function startImport(files: readonly PickedFile[]): ImportSession {
  const store = createStore<ImportState>(() => ({
    step: 'reading',
    progress: 0,
    answers: {},
    settings: {},
    restoresSettings: true,
  }));
  const show = (progress: number): void => store.setState({ progress });
  const reading = readSource(files, show);

  async function answer(answers: Answers): Promise<void> {
    store.setState({ answers, step: 'reading' });
    try {
      const source = await reading;
      const plan = await planImport(source, answers, stage(show, 0.5, 1));
      if (answers === store.getState().answers)
        store.setState({ plan, settings: differing(source.settings), step: 'reviewing' });
    } catch (error) {
      noteError('import', error);
      store.setState({ plan: undefined, step: 'failed' });
    }
  }

  async function confirm(): Promise<void> {
    const { step, plan, settings, restoresSettings } = store.getState();
    if (step !== 'reviewing' || !plan) return;
    const { additions } = plan;
    store.setState({ step: 'writing', progress: 0 });
    if (!(await commit(() => addBackup(additions, stage(show, 0, 0.9)))))
      return store.setState({ step: 'reviewing' });

    const source = await reading;
    // The files count as a copy of the app's data only if the app was empty before.
    if (hasOwnFiles(source) && (plan.listed.length === 0 || Object.keys(settings).length > 0))
      await finishRestore(restoresSettings ? settings : {}, source.stored.bills.length === 0);
    else showToast(currentLocale().t('transfer.imported'), { onUndo: () => void undo(additions) });
    closeSheet();
    if (additions.bills.some(({ reminderOffsets }) => reminderOffsets.length > 0)) void askAtFirstBill();
  }

  void answer({});
  return { store, answer: (answers) => void answer(answers), confirm };
}
