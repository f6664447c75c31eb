import { beforeEach, describe, expect, it } from 'vitest';
import { startTimeline, type Terms } from '@/domain/bills/periods';
import { installApp, SYSTEMS, type App } from '../../../tests/simulation/appOnPhone';
import { monthly } from '../../../tests/support/ledger';
import { localeOf } from '../../../tests/support/localeOf';

const timeline = (dueDate: string, terms?: Partial<Terms>) => startTimeline(monthly(dueDate, terms), dueDate);

const FOR_MAY = ['2027-05-07 09:00 Rent due in 3 days', '2027-05-09 09:00 Rent due tomorrow'];
const FOR_JUNE = ['2027-06-07 09:00 Rent due in 3 days', '2027-06-09 09:00 Rent due tomorrow'];

describe.each(SYSTEMS)('what is pending on %s', (os) => {
  let app: App;
  let rent: string;

  beforeEach(async () => {
    app = await installApp({ os });
    rent = await app.add('Rent', '2027-05-10', [1, 3]);
    await app.launch();
  });

  async function pendingAfterSync() {
    expect(await app.sync()).toEqual({ problem: null, setUntil: null });
    return app.pending();
  }

  it("is the next date's reminders, with amount and date", () => {
    expect(app.pending()).toEqual(FOR_MAY);
    expect(app.bodies()).toEqual(['$1,200.00 · May 10', '$1,200.00 · May 10']);
  });

  it('follows a new date and new offsets', async () => {
    await app.repository.set(rent, { reminderOffsets: [7], ...timeline('2027-05-20') });
    expect(await pendingAfterSync()).toEqual(['2027-05-13 09:00 Rent due in 7 days']);
  });

  it('follows a new name and amount', async () => {
    await app.repository.set(rent, {
      name: 'Flat',
      reminderOffsets: [1],
      ...timeline('2027-05-10', { amount: 5000 }),
    });
    expect(await pendingAfterSync()).toEqual(['2027-05-09 09:00 Flat due tomorrow']);
    expect(app.bodies()).toEqual(['$50.00 · May 10']);
  });

  it.each([
    ['payment', '2027-05-01'],
    ['skip', null],
  ])('moves on after a %s, and back after its undo', async (_, paidDate) => {
    const [payment] = await app.repository.settle(rent, [{ dueDate: '2027-05-10', paidDate }]);
    expect(await pendingAfterSync()).toEqual(FOR_JUNE);
    await app.repository.unpay(payment);
    expect(await pendingAfterSync()).toEqual(FOR_MAY);
  });

  it('is not silenced by an unpaid date', async () => {
    await app.waitUntil('2027-05-20 12:00');
    expect(await pendingAfterSync()).toEqual(FOR_JUNE);
  });

  it('is nothing while paused', async () => {
    await app.repository.setPaused(rent, true);
    expect(await pendingAfterSync()).toEqual([]);
    await app.repository.setPaused(rent, false);
    expect(await pendingAfterSync()).toEqual(FOR_MAY);
  });

  it('follows the reminder time', async () => {
    app.settings.reminderTime = '18:30';
    expect(await pendingAfterSync()).toEqual(FOR_MAY.map((line) => line.replace('09:00', '18:30')));
  });

  it('follows the language, as do the buttons', async () => {
    const { t } = (app.settings.locale = localeOf('ja'));
    const [first] = await pendingAfterSync();
    expect(first).toBe(`2027-05-07 09:00 ${t('notification.dueIn', { name: 'Rent', count: 3 })}`);
    expect(first).not.toBe(FOR_MAY[0]);
    expect(app.bodies()[0]).toContain('5月10日');
    const buttons = [...app.phone.categories.values()].flat().map(({ buttonTitle }) => buttonTitle);
    const undo = os === 'android' ? [t('common.undo')] : [];
    expect(new Set(buttons)).toEqual(new Set([t('payment.markPaid'), t('notification.snooze'), ...undo]));
  });

  it('loses its amounts when they are hidden', async () => {
    app.settings.hideAmounts = true;
    expect(await pendingAfterSync()).toEqual(FOR_MAY);
    expect(app.bodies()).toEqual(['May 10', 'May 10']);
    app.settings.hideAmounts = false;
    await app.sync();
    expect(app.bodies()).toEqual(['$1,200.00 · May 10', '$1,200.00 · May 10']);
  });

  it('keeps to the local clock in a new zone', async () => {
    app.phone.setTimeZone('Asia/Kathmandu');
    expect(await pendingAfterSync()).toEqual(FOR_MAY);
  });

  it('follows the permission, and never prompts for it', async () => {
    app.phone.setPermission('notAsked');
    expect(await pendingAfterSync()).toEqual([]);
    app.phone.setPermission('denied');
    expect(await pendingAfterSync()).toEqual([]);
    app.phone.setPermission('granted');
    expect(await pendingAfterSync()).toEqual(FOR_MAY);
    expect(app.permissionsReported).toEqual(['granted', 'askable', 'denied', 'granted']);
    expect(app.phone.promptCount()).toBe(0);
  });

  it('is armed again by a launch after a force-stop', async () => {
    app.phone.forceStop();
    await app.launch();
    expect(app.pending()).toEqual(FOR_MAY);
  });

  it('is not scheduled again when nothing changed', async () => {
    app.phone.failNext('scheduleNotificationAsync', app.lapseWarnings().length);
    expect(await pendingAfterSync()).toEqual(FOR_MAY);
  });

  it('takes in a payment made during a run, and all who asked meanwhile share one more', async () => {
    const later: Promise<unknown>[] = [];
    app.phone.beforeEachCall(async (call) => {
      if (call !== 'scheduleNotificationAsync' || later.length > 0) return;
      await app.pay(rent, '2027-05-10');
      later.push(app.sync(), app.sync(), app.sync());
      await app.readBills();
      await app.readBills();
    });
    app.permissionsReported.length = 0;
    await app.sync('all');
    await Promise.all(later);
    expect(app.pending()).toEqual(FOR_JUNE);
    expect(app.permissionsReported).toHaveLength(2);
  });

  it('is nothing once the bill is deleted, and nor is the tray', async () => {
    await app.waitUntil('2027-05-07 10:00');
    await app.repository.deleteBill(rent);
    expect(await pendingAfterSync()).toEqual([]);
    expect(app.phone.tray()).toEqual([]);
  });

  it("clears a paid date's shown notifications, and no others", async () => {
    const water = await app.add('Water', '2027-05-10', [1]);
    await app.sync();
    await app.waitUntil('2027-05-09 10:00');
    expect(app.phone.tray()).toHaveLength(3);
    await app.pay(rent, '2027-05-10');
    await app.sync();
    expect(app.phone.tray()).toEqual([`${water}/2027-05-10/1`]);
  });
});
