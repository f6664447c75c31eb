import { beforeEach, describe, expect, it } from 'vitest';
import { endBill } from '@/domain/ledger/lifecycle';
import { setDateAmount } from '@/domain/payments/paying';
import { installApp, SYSTEMS, type App } from '../../../tests/simulation/appOnPhone';
import { plain } from '../../../tests/support/localeOf';

describe.each(SYSTEMS)('the reminders of each kind of bill on %s, from 1 May at noon', (os) => {
  let app: App;
  beforeEach(async () => void (app = await installApp({ os })));

  async function firstShown() {
    await app.sync();
    await app.phone.advanceTo(app.phone.pending()[0].firesAt!);
    const { id, title, body } = app.phone.shown.at(-1)!;
    const buttons = app.phone
      .buttonsOf(id)
      .map(({ identifier, options }) => `${identifier}${options?.opensAppToForeground ? ' opens' : ''}`);
    return { id, text: `${title} | ${body!.split('\n').map(plain).join(' | ')}`, buttons };
  }

  it('a fixed bill is paid or snoozed without opening the app, on Android alone', async () => {
    await app.add('Rent', '2027-05-10', [3]);
    expect((await firstShown()).buttons).toEqual(
      os === 'android' ? ['pay', 'snooze'] : ['pay opens', 'snooze opens'],
    );
  });

  it('autopay says that the money will be taken, has no buttons, and is not chased', async () => {
    app.settings.untilPaid = true;
    await app.add('Gym', '2027-05-10', [3], {}, { autopayFrom: '2027-05-01' });
    expect(await firstShown()).toMatchObject({
      text: 'Gym due in 3 days | $1,200.00 · May 10 · Will be paid automatically',
      buttons: [],
    });
    expect(app.pending()).toEqual([]);
  });

  it('an automatic payment that was deleted is named as overdue, and those still to be taken are not', async () => {
    app.settings.furtherAhead = true;
    const gym = await app.add('Gym', '2027-05-01', [3], {}, { autopayFrom: '2027-05-01' });
    await app.sync();
    expect(app.bodies().join()).not.toContain('overdue');
    await app.repository.unpay((await app.repository.getLedger(gym))!.payments[0]);
    expect((await firstShown()).text).toMatch(
      /Jun 1 · Will be paid automatically \| Also overdue since May 1$/,
    );
  });

  it('an estimate is marked, and its Mark paid opens the app, until the date has an amount of its own', async () => {
    const power = await app.add('Power', '2027-05-10', [1, 3], {}, { varies: true });
    const estimate = await firstShown();
    expect(estimate.text).toMatch(/≈ ?\$1,200.00 · May 10$/);
    expect(estimate.buttons[0]).toBe('enterAmount opens');
    await app.repository.change(power, setDateAmount('2027-05-10', 8640));
    const exact = await firstShown();
    expect(exact.text).toBe('Power due tomorrow | $86.40 · May 10');
    expect(exact.buttons[0]).toMatch(/^pay/);
  });

  it('a part-paid date carries its remainder', async () => {
    const card = await app.add('Card', '2027-05-10', [3]);
    await app.repository.settle(card, [
      { dueDate: '2027-05-10', paidDate: '2027-05-01', amount: 30_000, inFull: false },
    ]);
    expect((await firstShown()).text).toBe('Card due in 3 days | $900.00 still to pay · May 10');
  });

  it('a bill that is finished has none: paid once, its last instalment paid, or cancelled', async () => {
    Object.assign(app.settings, { furtherAhead: true, untilPaid: true });
    await app.pay(await app.add('Dentist', '2027-05-10', [1], { endsOn: '2027-05-10' }), '2027-05-10');
    await app.pay(await app.add('Loan', '2027-05-10', [1], { instalments: 1 }), '2027-05-10');
    await app.repository.change(await app.add('Paper', '2027-05-10', [1]), endBill('skip'));
    await app.sync();
    expect(app.pending()).toEqual([]);
  });

  it("a weekly bill's week of notice speaks of the date due that day, and acts on it", async () => {
    const cleaner = await app.add('Cleaner', '2027-05-10', [7], { repeatUnit: 'week' });
    expect((await firstShown()).text).toBe('Cleaner due in 7 days | $1,200.00 · May 10');
    expect(await firstShown()).toMatchObject({
      id: `${cleaner}/2027-05-10/0`,
      text: 'Cleaner due today | $1,200.00 · May 10',
    });
    await app.pay(cleaner, '2027-05-17');
    expect((await firstShown()).text).toBe(
      'Cleaner due in 7 days | $1,200.00 · May 24 | Also overdue since May 10',
    );
  });

  it('a bill added too late gets one on its due day, and one that was reminded does not', async () => {
    await app.add('Old', '2027-05-04', [1]);
    await app.sync();
    await app.waitUntil('2027-05-03 10:00');
    await app.add('New', '2027-05-04', [1]);
    await app.launch();
    await app.waitUntil('2027-05-04 08:00');
    await app.launch();
    expect(app.pending().filter((line) => line < '2027-06')).toEqual(['2027-05-04 09:00 New due today']);
  });

  it('a reminder that came while the clock was months ahead is owed again once it is put right', async () => {
    const rent = await app.add('Rent', '2027-08-10', [1]);
    const key = {
      billId: rent,
      dueDate: '2027-08-10',
      offsetDays: 1,
      fireAt: 0,
      notificationId: `${rent}/2027-08-10/1`,
    };
    await app.repository.replaceReminderRecords([{ ...key, covers: [key], time: '09:00', delivered: true }]);
    await app.sync();
    expect(app.pending()).toEqual(['2027-08-09 09:00 Rent due tomorrow']);
  });
});
