import { createStore, type StoreApi } from 'zustand';
import { commit } from '@/components/commit';
import { closeSheet } from '@/components/overlay/sheets';
import { showToast } from '@/components/overlay/toast';
import type { ReportProgress } from '@/domain/backup/backup';
import type { Day } from '@/domain/calendar/day';
import { hasOwnFiles, openImport } from '@/domain/importing/openImport';
import { isAnswered, planImport, type ImportPlan, type ImportSource } from '@/domain/importing/planImport';
import type { Answers } from '@/domain/listImport/questions';
import type { Changes } from '@/domain/restore/Draft';
import { isSameValue } from '@/domain/shared/sameValue';
import type { Settings } from '@/domain/settings/settings';
import { suggestCategory } from '@/i18n/categoryWords';
import { importWords } from '@/i18n/importWords';
import { now, today } from '@/platform/clock';
import { noteError } from '@/platform/errorLog';
import type { PickedFile } from '@/platform/files';
import { currentLocale } from '@/state/locale';
import { saveSettings, settingsStore } from '@/state/settings';
import { readEverything, storeImport, undoImport } from '@/state/transfer';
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
  madeOn?: Day;
}

/** One import, from the picked files to the write. Nothing is stored before `confirm`. */
export interface ImportSession {
  store: StoreApi<ImportState>;
  answer: (answers: Answers) => void;
  confirm: () => Promise<void>;
}

/** The sheet can be scrolled and closed meanwhile, so an import pauses more often than a bar alone needs. */
const importStage = (show: ShowProgress, from: number, to: number): ReportProgress =>
  stage(show, from, to, 50);

async function readSource(files: readonly PickedFile[], show: ShowProgress): Promise<ImportSource> {
  const stored = await readEverything(importStage(show, 0, 0.1));
  const opened = await openImport(files, importWords, importStage(show, 0.1, 0.7));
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
    suggestCategory: (name) => suggestCategory(currentLocale(), name),
  };
}

function differing(settings: Partial<Settings>): Partial<Settings> {
  const current = settingsStore.getState();
  return Object.fromEntries(
    Object.entries(settings).filter(([name, value]) => !isSameValue(value, current[name as keyof Settings])),
  );
}

/** The data is stored by then, so a failure says just what is missing. */
async function changeSettings(settings: Partial<Settings>): Promise<boolean> {
  try {
    await saveSettings(settings);
    return true;
  } catch (error) {
    noteError('write', error);
    return false;
  }
}

async function undo(changes: Changes, settingsBefore: Partial<Settings>): Promise<void> {
  if (!(await commit(() => undoImport(changes)))) return;
  const isWhole = await changeSettings(settingsBefore);
  showToast(currentLocale().t(isWhole ? 'transfer.undone' : 'failure.write'), { isError: !isWhole });
}

/** Saves the backup's settings, and offers one Undo for them and the data. */
async function finish(changes: Changes, settings: Partial<Settings>, isWholeCopy: boolean): Promise<void> {
  const next = { ...settings, ...(isWholeCopy && { restoredOn: today() }) };
  const current = settingsStore.getState();
  const before = Object.fromEntries(Object.keys(next).map((name) => [name, current[name as keyof Settings]]));
  const isError = !(await changeSettings(next)) && Object.keys(settings).length > 0;
  showToast(currentLocale().t(isError ? 'backup.settingsFailed' : 'transfer.imported'), {
    isError,
    onUndo: () => void undo(changes, before),
  });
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
      const plan = await planImport(source, answers, importStage(show, 0.7, 1));
      if (answers === store.getState().answers)
        store.setState({
          plan,
          settings: differing(source.settings),
          madeOn: source.madeOn,
          step: 'reviewing',
        });
    } catch (error) {
      noteError('import', error);
      store.setState({ plan: undefined, step: 'failed' });
    }
  }

  async function confirm(): Promise<void> {
    const { step, plan, settings, restoresSettings } = store.getState();
    if (step !== 'reviewing' || !plan || !isAnswered(plan)) return;
    store.setState({ step: 'writing', progress: 0 });
    if (!(await commit(() => storeImport(plan, importStage(show, 0, 0.9)))))
      return store.setState({ step: 'reviewing' });

    const source = await reading;
    // The files count as a copy of the app's data only if the app was empty before.
    const isWholeCopy = hasOwnFiles(source) && source.stored.bills.length === 0;
    await finish(plan, restoresSettings ? settings : {}, isWholeCopy);
    closeSheet();
    if (plan.additions.bills.some(({ reminderOffsets }) => reminderOffsets.length > 0)) void askAtFirstBill();
  }

  void answer({});
  return { store, answer: (answers) => void answer(answers), confirm };
}
