import type { FakePhone } from '../support/fakePhone';
import { cancelDayOf, openDatesOf, type ModelBill } from './model';
import { isLapseWarning, read } from './reading';

const MOST_IN_TRAY = 20;

/** What is wrong with the tray after a run that succeeded. `billNamed` is undefined for one that was deleted. */
export function* faultsInTray(
  phone: FakePhone,
  today: number,
  billNamed: (name: string) => ModelBill | undefined,
) {
  const inTray = phone.tray().map((id) => phone.shown.findLast((shown) => shown.id === id)!);
  if (inTray.some(isLapseWarning)) yield 'a lapse warning is still in the tray';
  const all = inTray.map((shown) => ({ id: shown.id, ...read(shown) }));
  if (all.length > Math.max(MOST_IN_TRAY, all.filter(({ day }) => day >= today).length))
    yield `the tray holds ${all.length}`;

  const dates = new Set<string>();
  for (const { id, mentions } of all.filter(({ isMerged }) => !isMerged)) {
    const bill = billNamed(mentions[0].name);
    const open = bill?.pausedOn === null ? openDatesOf(bill, today) : [];
    const stands = mentions.some(({ date, isCancelBy }) =>
      isCancelBy ? bill && cancelDayOf(bill, today, today) === date : open.includes(date),
    );
    if (!stands) yield `${id} is still in the tray`;
    if (mentions.length > 1) continue;
    const subject = `${bill?.id} ${mentions[0].date} ${mentions[0].isCancelBy}`;
    if (dates.has(subject)) yield `${id} is not the only one in the tray for its date`;
    dates.add(subject);
  }
}
