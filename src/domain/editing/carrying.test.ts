import { describe, expect, it } from 'vitest';
import { ALWAYS, billOn, FROM_NEXT } from '../../../tests/support/editing';
import { monthly } from '../../../tests/support/ledger';
import type { BillRecord } from '../bills/bill';
import type { Terms } from '../bills/periods';
import { isOnce } from '../bills/present';
import { endBill } from '../ledger/lifecycle';
import { setDateAmount } from '../payments/paying';
import { editBill } from './editBill';
import { moveDate } from './moveDate';
import { reachesThePast } from './preview';

const TODAY = '2027-01-06';
const bill = (dueDate: string, more: Partial<Terms> = {}, fields: Partial<BillRecord> = {}) =>
  billOn(TODAY, monthly(dueDate, { amount: 60_000, ...more }), fields);
const BOTH = [ALWAYS, FROM_NEXT];

describe('a new day takes along', () => {
  it('part payments, own amounts and dates settled ahead', async () => {
    for (const typed of [{ first: '2027-01-14' }, { next: '2027-01-14' }]) {
      const card = await bill('2027-01-11');
      await card.payPart('2027-01-11', 25_000);
      await card.ledger.change(card.id, setDateAmount('2027-02-11', 71_234));
      await card.pay('2027-03-11');
      await card.save(typed);
      expect(await card.owed(3)).toEqual(['2027-01-14 350', '2027-02-14 712.34', '2027-04-14 600']);
    }
  });

  it('the last day and the instalments', async () => {
    for (const typed of [{ first: '2027-01-15' }, { next: '2027-02-15' }])
      for (const end of [{ endsOn: '2027-03-11' }, { endsOn: '2027-03-12' }, { instalments: 3 }]) {
        const loan = await bill('2027-01-11', end);
        await loan.pay('2027-01-11');
        await loan.save(typed);
        expect(await loan.owed(9)).toEqual(['2027-02-15 600', '2027-03-15 600']);
      }
  });

  it('the end of a cancelled bill, which owes nothing new', async () => {
    const gym = await bill('2026-12-08');
    await gym.pay('2026-12-08');
    await gym.ledger.change(gym.id, endBill('keep'));
    await gym.save({ first: '2026-12-04' });
    expect(await gym.owed()).toEqual([]);
  });

  it('a later price, with its cycle', async () => {
    const net = await bill('2026-12-20');
    await net.save({ amount: '55' }, FROM_NEXT);
    await net.save({ first: '2026-12-17' });
    expect(await net.owed()).toEqual(['2026-12-17 600', '2027-01-17 55']);
  });

  it('automatic payments, which stay on time, and the date that the bank did not pay', async () => {
    const net = await bill('2026-10-20', {}, { autopayFrom: '2026-10-20' });
    await net.ledger.unpay((await net.stored()).payments.find(({ dueDate }) => dueDate === '2026-11-20')!);
    await net.save({ first: '2026-10-17' });
    expect(await net.paid()).toEqual(['2026-10-17 600 on time', '2026-12-17 600 on time']);
    expect(await net.owed()).toEqual(['2026-11-17 600', '2027-01-17 600']);
  });

  it('the start of autopay, in both directions', async () => {
    const [early, late] = [await bill('2026-12-08'), await bill('2026-12-03')];
    await early.ledger.set(early.id, { autopayFrom: TODAY });
    await early.save({ first: '2026-12-04' });
    expect([await early.paid(), await early.owed(1)]).toEqual([
      ['2027-01-04 600 on time'],
      ['2026-12-04 600'],
    ]);
    await late.ledger.set(late.id, { autopayFrom: '2026-12-06' });
    await late.save({ first: '2026-12-10' });
    expect([await late.paid(), await late.owed(1)]).toEqual([[], ['2026-12-10 600']]);
  });

  it('payments on both sides of a pause whose edge the day crosses', async () => {
    const gym = await billOn('2026-09-21', monthly('2026-09-20'));
    await gym.pay('2026-09-20');
    await gym.ledger.setPaused(gym.id, true);
    gym.ledger.calendar.today = '2026-10-21';
    await gym.ledger.setPaused(gym.id, false);
    gym.ledger.calendar.today = TODAY;
    for (const day of ['2026-11-20', '2026-12-20']) await gym.pay(day, day);
    const preview = await gym.preview({ first: '2026-09-22' });
    expect(preview.moreOverdue).toBe(1);
    await gym.save({ first: '2026-09-22' });
    expect(await gym.owed()).toEqual(['2026-10-22 500', '2027-01-22 500']);
  });

  it('both days of a bill that is due twice a month', async () => {
    const care = await bill('2027-01-01', { daysOfMonth: [1, 15] });
    await care.pay('2027-01-01');
    await care.save({ firstDay: '5', secondDay: '31' }, ALWAYS);
    expect(await care.paid()).toEqual(['2027-01-05 600 late']);
    expect(await care.owed(3)).toEqual(['2027-01-31 600', '2027-02-05 600', '2027-02-28 600']);
  });
});

describe('Once', () => {
  const once = (dueDate: string) => bill(dueDate, { repeatUnit: 'once' });

  it('stays once, however far it moves', async () => {
    for (const [dueDate, field] of [
      ['2027-01-11', 'next'],
      ['2027-01-03', 'first'],
    ] as const) {
      const dentist = await once(dueDate);
      await dentist.save({ [field]: '2027-05-20', amount: '80' });
      expect(await dentist.owed()).toEqual(['2027-05-20 80']);
      expect(isOnce(await dentist.bill(), TODAY)).toBe(true);
    }
  });

  it('finishes a paid bill that was left on Monthly, or ends it with its next date', async () => {
    for (const answer of BOTH) {
      const dentist = await bill('2027-01-11');
      await dentist.pay('2027-01-11');
      await dentist.save({ repeat: 'once' }, answer);
      expect(await dentist.owed()).toEqual(answer === ALWAYS ? [] : ['2027-02-11 600']);
    }
  });

  it('can turn out to have repeated all along', async () => {
    const club = await once('2026-11-11');
    await club.pay('2026-11-11');
    await club.save({ repeat: 'month' }, ALWAYS);
    expect(await club.owed(1)).toEqual(['2026-12-11 600']);
  });
});

describe('amounts', () => {
  it.each([
    ['JPY', '600', '250'],
    ['KWD', '600.000', '250'],
  ])('keep their figures in %s', async (currency, amount, part) => {
    const card = await bill('2027-01-11');
    await card.pay('2027-01-11', TODAY, 58_000);
    await card.payPart('2027-02-11', 25_000);
    await card.ledger.change(card.id, setDateAmount('2027-03-11', 71_200));
    await card.save({ currency, amount }, ALWAYS);
    expect(await card.paid()).toEqual([
      `2027-01-11 580 ${currency} on time`,
      `2027-02-11 ${part} ${currency} part`,
    ]);
    expect(await card.owed(3)).toEqual(
      [350, 712, 600].map((figure, month) => `2027-0${month + 2}-11 ${figure} ${currency}`),
    );
  });

  it('are corrected only on payments of exactly the old one, and a lower one can settle a part', async () => {
    const card = await bill('2026-11-11');
    await card.pay('2026-11-11', '2026-11-11');
    await card.pay('2026-12-11', '2026-12-11', 60_001);
    await card.payPart('2027-01-11', 6000);
    await card.save({ amount: '60' }, ALWAYS);
    expect(await card.paid()).toEqual([
      '2026-11-11 60 on time',
      '2026-12-11 600.01 on time',
      '2027-01-11 60 on time',
    ]);
  });

  it('from before a change are corrected only when the amount is meant for every open date', async () => {
    const net = await bill('2026-11-20');
    await net.save({ amount: '550' }, FROM_NEXT);
    await net.save({ amount: '55' }, ALWAYS);
    expect(await net.owed(3)).toEqual(['2026-11-20 600', '2026-12-20 600', '2027-01-20 55']);
    await net.save({ amount: '56', isPriceForAll: true }, ALWAYS);
    expect(await net.owed(3)).toEqual(['2026-11-20 56', '2026-12-20 56', '2027-01-20 56']);
  });
});

describe('a change from a date', () => {
  it('keeps the 31st under a new repeat that starts in February', async () => {
    const rent = await bill('2027-01-31');
    await rent.pay('2027-01-31');
    await rent.save({ repeat: 'custom', customEvery: '3', customUnit: 'month' }, FROM_NEXT);
    expect(await rent.owed()).toEqual(['2027-02-28 600', '2027-05-31 600']);
  });

  it('takes a date months away literally, and names the months between', async () => {
    const rent = await bill('2027-01-03');
    await rent.pay('2027-01-03');
    const { coming, countChanges } = await rent.preview({ next: '2027-04-25' });
    expect(coming[0].dueDate).toBe('2027-04-25');
    expect(countChanges).toEqual(
      ['2027-02-01', '2027-03-01'].map((start) => ({ start, countBefore: 1, dates: [] })),
    );
  });

  it('can start with a later date that the person chooses', async () => {
    const rent = await bill('2027-01-03');
    await rent.pay('2027-01-03');
    expect((await rent.preview({ from: '2027-04-03', next: '2027-04-25' })).countChanges).toEqual([]);
    await rent.save({ from: '2027-04-03', next: '2027-04-25' });
    expect(await rent.owed(4)).toEqual([
      '2027-02-03 600',
      '2027-03-03 600',
      '2027-04-25 600',
      '2027-05-25 600',
    ]);
  });

  it('says when a month would have two payments', async () => {
    const rent = await bill('2027-01-01');
    await rent.pay('2027-01-01');
    expect((await rent.preview({ next: '2027-01-28' })).countChanges).toEqual([
      { start: '2027-01-01', countBefore: 1, dates: ['2027-01-01', '2027-01-28'] },
    ]);
  });

  it('can be made during a pause', async () => {
    const gym = await bill('2027-01-03');
    await gym.ledger.setPaused(gym.id, true);
    await gym.save({ amount: '60' }, FROM_NEXT);
    gym.ledger.calendar.today = '2027-03-05';
    await gym.ledger.setPaused(gym.id, false);
    expect(await gym.owed()).toEqual(['2027-01-03 600', '2027-04-03 60']);
  });
});

it('a bill with no past becomes what the form shows, even one that was started today', async () => {
  const rent = await bill('2026-10-20', { startsToday: true, endsOn: '2027-04-30' });
  await rent.save({ next: '2027-03-25', amount: '5' });
  expect(await rent.owed(9)).toEqual(['2027-03-25 5', '2027-04-25 5']);
});

it('a bill with no past takes a first date, and an end that is typed with it, as they are', async () => {
  const rent = await bill('2027-03-20');
  await rent.save({ first: '2027-03-12', end: 'date', endsOn: '2027-03-15' });
  expect(await rent.owed(9)).toEqual(['2027-03-12 600']);
});

it('an end is shown first only when it changes what is overdue', async () => {
  const rent = await bill('2026-11-20');
  expect(reachesThePast(await rent.preview({ end: 'date', endsOn: '2027-06-01' }))).toBe(false);
  expect(reachesThePast(await rent.preview({ end: 'count', instalments: '1' }))).toBe(true);
});

it('an edit that would push a payment out of the calendar is refused', async () => {
  const rent = await bill('2026-12-20');
  await rent.pay('2027-01-20');
  const typed = { repeat: 'custom', customEvery: '365', customUnit: 'year' } as const;
  await expect(rent.save(typed, ALWAYS)).rejects.toMatchObject({ reason: 'outOfRange' });
});

describe('moving one date', () => {
  it('takes its parts and its own amount along, and changes no other', async () => {
    const card = await bill('2027-01-11');
    await card.change(setDateAmount('2027-01-11', 50_000));
    await card.payPart('2027-01-11', 20_000);
    const moved = await card.change(moveDate('2027-01-11', '2027-02-10'));
    expect([await card.owed(), await card.paid()]).toEqual([
      ['2027-02-10 300', '2027-02-11 600'],
      ['2027-02-10 200 part'],
    ]);
    await card.undo(moved);
    expect(await card.owed()).toEqual(['2027-01-11 300', '2027-02-11 600']);
  });

  it('leaves no trace when it is moved back, and outlasts a corrected day', async () => {
    const card = await bill('2026-12-11');
    await card.change(moveDate('2027-01-11', '2027-01-25'));
    await card.save({ first: '2026-12-12' });
    expect(await card.owed(3)).toEqual(['2026-12-12 600', '2027-01-25 600', '2027-02-12 600']);
    expect((await card.change(moveDate('2027-01-25', '2027-01-12'))).after!.movedDates).toEqual({});
  });
});

it('autopay starts today, and takes in earlier open dates only when told to', async () => {
  const net = await bill('2026-12-06');
  await net.save({ autopay: true });
  expect([await net.paid(), await net.owed(1)]).toEqual([['2027-01-06 600 on time'], ['2026-12-06 600']]);
  await net.ledger.change(net.id, editBill({ autopay: 'withOpenDates' }));
  expect(await net.owed(1)).toEqual(['2027-02-06 600']);
});
