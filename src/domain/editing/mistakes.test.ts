import { describe, expect, it } from 'vitest';
import { billOn, FROM_DATE, MISTAKE } from '../../../tests/support/editing';
import { monthly } from '../../../tests/support/ledger';
import type { Terms } from '../bills/periods';
import { editBill } from './editBill';

const TODAY = '2027-01-06';
const bill = (dueDate: string, amount: number, more: Partial<Terms> = {}) =>
  billOn(TODAY, monthly(dueDate, { amount: amount * 100, ...more }));
const BOTH = [MISTAKE, FROM_DATE];

describe('what people get wrong, and put right', () => {
  it.each(['01-15', '02-15', '01-08', '02-08'])('a paid rent is moved by typing %s', async (typed) => {
    const day = typed.slice(3);
    for (const answer of BOTH) {
      const rent = await bill('2027-01-11', 1200);
      await rent.pay('2027-01-11');
      await rent.save({ dueDate: `2027-${typed}` }, answer);
      expect(await rent.owed()).toEqual([`2027-02-${day} 1200`, `2027-03-${day} 1200`]);
      expect(await rent.paid()).toEqual([`2027-01-${answer === MISTAKE ? day : 11} 1200 on time`]);
    }
  });

  it.each([{}, { dueDate: '2028-01-06' }, { dueDate: TODAY }])(
    'Monthly was meant as Yearly: %o',
    async (date) => {
      const insurance = await bill(TODAY, 300);
      await insurance.pay(TODAY);
      await insurance.save({ repeat: 'year', ...date }, MISTAKE);
      expect(await insurance.owed()).toEqual(['2028-01-06 300', '2029-01-06 300']);
      expect(await insurance.paid()).toEqual(['2027-01-06 300 on time']);
    },
  );

  it('a wrong year is corrected after a payment, and on time is derived again', async () => {
    const rent = await bill('2028-01-04', 1200);
    await rent.pay('2028-01-04');
    await rent.save({ dueDate: '2027-01-04' }, MISTAKE);
    expect(await rent.owed(1)).toEqual(['2027-02-04 1200']);
    expect(await rent.paid()).toEqual(['2027-01-04 1200 late']);
  });

  it('the first date that follows from the typed one can be overruled', async () => {
    const rent = await bill('2028-01-11', 1200);
    await rent.pay('2028-01-11');
    expect((await rent.preview({ dueDate: '2027-02-11' }, MISTAKE)).startsOn).toBe('2027-02-11');
    await rent.save({ dueDate: '2027-02-11' }, { kind: 'mistake', firstDate: '2027-01-11' });
    expect(await rent.owed(1)).toEqual(['2027-02-11 1200']);
  });

  it('a corrected amount is owed once its payment is deleted', async () => {
    const power = await bill('2027-01-11', 1200);
    const payment = await power.pay('2027-01-11');
    await power.save({ amount: '120' }, MISTAKE);
    expect(await power.paid()).toEqual(['2027-01-11 120 on time']);
    await power.ledger.unpay(payment);
    expect(await power.changes({ amount: '120' })).toEqual({});
    expect(await power.owed()).toEqual(['2027-01-11 120', '2027-02-11 120']);
  });

  it('the same typo saved as a change can still be corrected', async () => {
    const power = await bill('2027-01-11', 1200);
    const payment = await power.pay('2027-01-11');
    await power.save({ amount: '120' }, FROM_DATE);
    await power.ledger.unpay(payment);
    expect((await power.editor()).form.amount).toBe('1200.00');
    await power.save({ amount: '120' });
    expect(await power.owed()).toEqual(['2027-01-11 120', '2027-02-11 120']);
    expect((await power.bill()).periods).toHaveLength(1);
  });

  it('an overdue December is corrected too, also from behind a change', async () => {
    const power = await bill('2026-12-11', 1200);
    await power.pay('2027-01-11');
    const change = await power.save({ amount: '120' }, MISTAKE);
    expect(await power.owed()).toEqual(['2026-12-11 120', '2027-02-11 120']);
    await power.undo(change);
    await power.save({ amount: '120' }, FROM_DATE);
    expect(await power.owed()).toEqual(['2026-12-11 1200', '2027-02-11 120']);
    await power.save({ isPriceForAll: true }, MISTAKE);
    expect(await power.owed()).toEqual(['2026-12-11 120', '2027-02-11 120']);
    expect(await power.paid()).toEqual(['2027-01-11 120 on time']);
  });

  it('a wrong currency is relabelled on the payment too', async () => {
    const rent = await bill('2027-01-11', 900);
    await rent.pay('2027-01-11');
    await rent.save({ currency: 'EUR' }, MISTAKE);
    expect(await rent.paid()).toEqual(['2027-01-11 900 EUR on time']);
    expect(await rent.owed(1)).toEqual(['2027-02-11 900 EUR']);
  });

  it.each(['2027-01-10', '2027-02-10'])(
    'a new day and price from now on owe January once: %s',
    async (dueDate) => {
      const gym = await bill('2027-01-03', 50);
      await gym.save({ amount: '60', dueDate }, FROM_DATE);
      expect(await gym.owed(3)).toEqual(['2027-01-03 50', '2027-02-10 60', '2027-03-10 60']);
    },
  );

  it('a price rise leaves an unpaid December as it was', async () => {
    const net = await bill('2026-12-20', 40);
    await net.save({ amount: '55' }, FROM_DATE);
    expect(await net.owed()).toEqual(['2026-12-20 40', '2027-01-20 55']);
  });

  it('a date skipped ahead does not shield the open ones before it', async () => {
    for (const answer of BOTH) {
      const cleaner = await bill('2027-01-08', 45, { repeatUnit: 'week' });
      await cleaner.pay('2027-01-29', null);
      await cleaner.save({ amount: '50' }, answer);
      expect(await cleaner.owed(4)).toEqual([
        '2027-01-08 50',
        '2027-01-15 50',
        '2027-01-22 50',
        '2027-02-05 50',
      ]);
    }
  });

  it.each(['2027-01-22', '2027-02-22'])('a new day stays out of a pause: %s', async (dueDate) => {
    for (const answer of BOTH) {
      const gym = await bill('2027-01-20', 50);
      await gym.ledger.setPaused(gym.id, true);
      gym.ledger.calendar.today = '2027-02-10';
      await gym.ledger.setPaused(gym.id, false);
      await gym.save({ dueDate }, answer);
      expect(await gym.owed()).toEqual(['2027-02-22 50', '2027-03-22 50']);
    }
  });

  it('a payment undone behind the editor stays undone when only the name is saved', async () => {
    const gym = await bill('2026-10-20', 50);
    const skip = await gym.pay('2026-10-20', null);
    const editor = await gym.editor();
    await gym.ledger.unpay(skip);
    await gym.ledger.change(gym.id, editBill(editor.changes({ name: 'Pool' })!, { kind: 'simply' }));
    expect((await gym.bill()).name).toBe('Pool');
    expect(await gym.owed(3)).toEqual(['2026-10-20 50', '2026-11-20 50', '2026-12-20 50']);
  });

  it.each([{}, { dueDate: '2027-03-28' }])(
    'a bill of the 31st moves to the 28th in February: %o',
    async (date) => {
      for (const answer of BOTH) {
        const rent = await bill('2027-01-31', 900);
        await rent.pay('2027-01-31');
        expect((await rent.editor()).form.dates).toMatchObject({ dueDate: '2027-02-28', monthDay: 31 });
        await rent.save({ monthDay: 'own', ...date }, answer);
        expect(await rent.owed(3)).toEqual(['2027-02-28 900', '2027-03-28 900', '2027-04-28 900']);
      }
    },
  );

  it('a name is saved from an editor that stayed open over midnight', async () => {
    const gym = await bill('2026-12-06', 50);
    await gym.pay('2026-12-06');
    const editor = await gym.editor();
    gym.ledger.calendar.today = '2027-01-07';
    await gym.ledger.change(gym.id, editBill(editor.changes({ name: 'Pool' })!, { kind: 'simply' }));
    expect(await gym.bill()).toMatchObject({ name: 'Pool', nextDueDate: TODAY });
  });

  it('a price changed on a clock a year fast applies when it is saved again', async () => {
    for (const answer of BOTH) {
      const net = await bill('2027-01-20', 40);
      await net.pay('2027-01-20');
      net.ledger.calendar.today = '2028-01-06';
      await net.save({ amount: '55' }, FROM_DATE);
      net.ledger.calendar.today = TODAY;
      expect((await net.editor()).form.amount).toBe('40.00');
      await net.save({ amount: '55' }, answer);
      expect(new Set((await net.owed(24)).map((date) => date.slice(11)))).toEqual(new Set(['55']));
    }
  });

  it('a bill paused on a clock a year fast owes nothing new', async () => {
    const gym = await bill('2027-01-20', 50);
    gym.ledger.calendar.today = '2028-01-06';
    await gym.ledger.setPaused(gym.id, true);
    gym.ledger.calendar.today = TODAY;
    await gym.ledger.change(gym.id, (ledger) => ledger);
    expect(await gym.bill()).toMatchObject({ pausedOn: TODAY, nextDueDate: null });
  });
});
