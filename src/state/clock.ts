// For when the phone's date has gone back. Until the person says which day is right, nothing is changed.
import { repository } from '@/data/appRepository';
import type { Day } from '@/domain/calendar/day';
import { describeMending, hasClockGoneBack, mendLaterDates, type Mending } from '@/domain/ledger/clock';
import type { BillChange, LedgerRule } from '@/domain/ledger/ledger';
import { today, useToday } from '@/platform/clock';
import { newId } from '@/platform/ids';
import { householdStore, rulesToUndo, show, useHousehold } from './bills';

export const isClockBack = (): boolean => hasClockGoneBack(householdStore.getState().latestDay, today());

/** The latest day that the app has seen, while the phone's date is well before it. Otherwise null. */
export function useLaterDaySeen(): Day | null {
  const latestDay = useHousehold((household) => household.latestDay);
  return hasClockGoneBack(latestDay, useToday()) ? latestDay : null;
}

/** What `acceptToday` would do to each bill that has something dated later. */
export async function readMendings(): Promise<Mending[]> {
  const ledgers = await repository.getLedgers(householdStore.getState().bills.map(({ id }) => id));
  const context = { today: today(), timestamp: '', newId };
  return ledgers.flatMap((ledger) => {
    const mended = mendLaterDates(ledger, context);
    return mended === ledger ? [] : describeMending(ledger, mended);
  });
}

async function setLatestDay(latestDay: Day, rules: ReadonlyMap<string, LedgerRule>): Promise<BillChange[]> {
  const changes = show(await repository.setLatestDay(latestDay, rules));
  householdStore.setState({ latestDay });
  return changes;
}

/** The phone's date is right: mends the bills, and gives the command that takes that back. */
export async function acceptToday(mendings: readonly Mending[]): Promise<() => Promise<BillChange[]>> {
  const seen = householdStore.getState().latestDay ?? today();
  const changes = await setLatestDay(
    today(),
    new Map(mendings.map(({ billId }) => [billId, mendLaterDates])),
  );
  return () => setLatestDay(seen, rulesToUndo(changes));
}
