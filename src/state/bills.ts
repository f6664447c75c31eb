import { useQuery } from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';
import { repository } from '@/data/appRepository';
import type { NewBill } from '@/data/bills';
import type { Bill } from '@/domain/bills/bill';
import { monthOf } from '@/domain/calendar/day';
import { hasClockGoneBack } from '@/domain/ledger/clock';
import { datesToRecord } from '@/domain/ledger/finishWrite';
import { withChanges, type Household } from '@/domain/ledger/household';
import { revert, type BillChange, type BillLedger, type LedgerRule } from '@/domain/ledger/ledger';
import { memoize } from '@/domain/shared/memoize';
import { today } from '@/platform/clock';
import { noteError } from '@/platform/errorLog';
import { queryClient, readAgain } from './queryClient';
import type { Read } from './useRead';

export type { NewBill };

/** Filled before the first screen, and patched by each command once its write is stored. */
export const householdStore = createStore<Household>(() => ({
  bills: [],
  month: '',
  paidThisMonth: [],
  paidCount: 0,
  onTimeCount: 0,
  latestDay: null,
}));

const indexOf = memoize((bills: Bill[]) => new Map(bills.map((bill) => [bill.id, bill])));

const findIn = ({ bills }: Household, id: string | undefined): Bill | undefined =>
  id === undefined ? undefined : indexOf(bills).get(id);

export const findBill = (id: string): Bill | undefined => findIn(householdStore.getState(), id);

export const useHousehold = <Part>(select: (household: Household) => Part): Part =>
  useStore(householdStore, select);

export const useHasBills = (): boolean => useHousehold(({ bills }) => bills.length > 0);

/** Oldest first. */
export const useBills = (): Bill[] => useHousehold(({ bills }) => bills);

export const useBill = (id: string | undefined): Bill | undefined =>
  useHousehold((household) => findIn(household, id));

/** For a row that shows one thing about a bill, and need not be drawn again when the rest changes. */
export const useFromBill = <Value>(id: string | undefined, read: (bill: Bill) => Value): Value | undefined =>
  useHousehold((household) => {
    const bill = findIn(household, id);
    return bill && read(bill);
  });

const ledgerOf = (id: string | null): Read<BillLedger | null> => ({
  queryKey: ['ledger', id],
  queryFn: async () => (id === null ? null : repository.getLedger(id)),
});

/** A bill with all its payments, for a preview of what a rule would do. Null when it is gone. */
export const readLedger = (id: string): Promise<BillLedger | null> => queryClient.fetchQuery(ledgerOf(id));

/** The same, read again after every write so that a preview never goes stale. Null without an id, and until it is read. */
export const useLedger = (id: string | null): BillLedger | null =>
  useQuery({ ...ledgerOf(id), enabled: id !== null }).data ?? null;

/** Brings the screens in step with a write that is stored. */
export function show(changes: BillChange[]): BillChange[] {
  householdStore.setState((household) => withChanges(household, changes));
  readAgain();
  return changes;
}

// Commands reject when nothing was stored. Each is one transaction, and `undoChanges` takes its result back.

/** `onShown` runs before React hears of the bill, so that one render adds it to the lists and leaves the editor. */
export async function addBill(bill: NewBill, onShown?: () => void): Promise<BillChange[]> {
  const changes = show([await repository.addBill(bill)]);
  onShown?.();
  return changes;
}

export const changeBills = (rules: ReadonlyMap<string, LedgerRule>): Promise<BillChange[]> =>
  repository.changeBills(rules).then(show);

export const changeBill = (id: string, rule: LedgerRule): Promise<BillChange[]> =>
  changeBills(new Map([[id, rule]]));

export const rulesToUndo = (changes: readonly BillChange[]): Map<string, LedgerRule> =>
  new Map(changes.map((change) => [change.billId, (ledger) => revert(ledger, change)]));

export const undoChanges = (changes: readonly BillChange[]): Promise<BillChange[]> =>
  changeBills(rulesToUndo(changes));

export const deleteBill = (id: string): Promise<BillChange[]> =>
  repository.deleteBill(id).then((change) => show([change]));

const readHousehold = (): Promise<void> =>
  repository.getHousehold(monthOf(today())).then((household) => householdStore.setState(household));

/** Notes the day, records autopay and turns the month. It never rejects: what fails is still behind at the next call. */
export async function keepUpWithToday(): Promise<void> {
  try {
    const day = today();
    if (householdStore.getState().month !== monthOf(day)) await readHousehold();
    const { bills, latestDay } = householdStore.getState();
    if (hasClockGoneBack(latestDay, day)) return;
    if (latestDay === null || day > latestDay) {
      householdStore.setState({ latestDay: day });
      // No screen has to wait for this. If it fails, the day's first write stores the day too.
      repository.noteToday().catch((error) => noteError('clock', error));
    }
    const behind = bills.filter((bill) => datesToRecord(bill, day).length > 0);
    // Every write ends by recording autopay, so the rule has nothing to add.
    if (behind.length > 0) await changeBills(new Map(behind.map(({ id }) => [id, (ledger) => ledger])));
  } catch (error) {
    noteError('autopay', error);
  }
}

/** At launch, and at the start of a background run. */
export async function loadHousehold(): Promise<void> {
  await readHousehold();
  await keepUpWithToday();
}

/** After a write too large to patch, such as an import. It never rejects, since that write is stored. */
export async function reloadHousehold(): Promise<void> {
  // No month is this one, so the read is made now, and again each minute if it fails.
  householdStore.setState({ month: '' });
  await keepUpWithToday();
  readAgain();
}
