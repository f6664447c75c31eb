import { daysBetween, laterOf, type Day } from '../calendar/day';
import type { Household } from '../ledger/household';
import type { Settings } from '../settings/settings';

const PAYMENTS_WORTH_KEEPING = 5;
const DAYS_WITHOUT_COPY = 60;

type Dates = Pick<Settings, 'lastBackupOfferedOn' | 'lastExportedOn' | 'restoredOn' | 'backupNudgedOn'>;

/** Whether to say that there is no recent copy. Once dismissed, it is not said again until after the next copy. */
export function isBackupDue(
  { bills, paidCount }: Pick<Household, 'bills' | 'paidCount'>,
  dates: Dates,
  today: Day,
): boolean {
  const [oldest] = bills;
  if (!oldest || paidCount < PAYMENTS_WORTH_KEEPING) return false;
  // A day that lies ahead was stored on a wrong clock, and would put this off for as long.
  const isPast = (day: Day | null): day is Day => day !== null && day <= today;
  const { lastBackupOfferedOn, lastExportedOn, restoredOn, backupNudgedOn } = dates;
  const copies = [lastBackupOfferedOn, lastExportedOn, restoredOn].filter(isPast);
  const since = copies.length > 0 ? copies.reduce(laterOf) : oldest.createdAt.slice(0, 10);
  const wasSaid = isPast(backupNudgedOn) && backupNudgedOn > since;
  return !wasSaid && daysBetween(since, today) >= DAYS_WITHOUT_COPY;
}
