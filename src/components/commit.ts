import type { BillChange } from '@/domain/ledger/ledger';
import { Refusal } from '@/domain/ledger/refusal';
import type { Settings } from '@/domain/settings/settings';
import { refusalText } from '@/i18n/phrases';
import { noteError } from '@/platform/errorLog';
import { keepStorage } from '@/platform/keepStorage';
import { undoChanges } from '@/state/bills';
import { currentLocale } from '@/state/locale';
import { saveSetting } from '@/state/settings';
import { showToast, type ToastAction } from './overlay/toast';

function reportFailure(error: unknown): null {
  const locale = currentLocale();
  if (!(error instanceof Refusal)) noteError('write', error);
  showToast(error instanceof Refusal ? refusalText(locale, error) : locale.t('failure.write'), {
    isError: true,
  });
  return null;
}

/** For a read that a tap needs, and that no screen is there to report. */
export function reportUnreadable(error: unknown): null {
  noteError('read', error);
  showToast(currentLocale().t('failure.readTitle'), { isError: true });
  return null;
}

/** Every command of a person's goes through here. Null means that nothing changed, and that they have been told. */
export const commit = <Result>(command: () => Promise<Result>): Promise<{ result: Result } | null> =>
  command().then((result) => {
    keepStorage();
    return { result };
  }, reportFailure);

/** Runs a command on bills, and says what it did in a toast with one Undo. */
export async function commitWithUndo(
  command: () => Promise<BillChange[]>,
  describe: (changes: BillChange[]) => string,
  actionAfter?: (changes: BillChange[]) => ToastAction | undefined,
): Promise<boolean> {
  const done = await commit(command);
  if (!done) return false;
  const onUndo = (): void => void commit(() => undoChanges(done.result));
  showToast(describe(done.result), { onUndo, action: actionAfter?.(done.result) });
  return true;
}

export const changeSetting = async <Name extends keyof Settings>(
  name: Name,
  value: Settings[Name],
): Promise<boolean> => (await commit(() => saveSetting(name, value))) !== null;
