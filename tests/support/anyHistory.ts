import fc from 'fast-check';
import { editBill } from '@/domain/editing/editBill';
import { correctPayment } from '@/domain/payments/paying';
import { toggleTick } from '@/domain/splits/changes';
import { cleanText, isBlank } from '@/domain/text/text';
import { anyAction, anyBill } from './everyKind';
import type { Ledger } from './ledger';
import { anySplit } from './splits';

export const START = '2027-01-28';

const anyText = fc
  .string({
    unit: fc.constantFrom(...`=+-@'",;\t\n |\\/a1é電😀ع\u200b`, 'n/a', 'Total', '\n\n'),
    maxLength: 8,
  })
  .map(cleanText);

/** Mostly time passing, and now and then a clock that is far off. */
const anyClock = fc.oneof(
  { arbitrary: fc.integer({ min: -2, max: 40 }), weight: 12 },
  fc.constantFrom(-400, 400, -20_850),
);

const anyEdit = fc.record(
  {
    amount: fc.record({ amount: fc.constantFrom(1, 999, 10_000_000), currency: fc.constant('USD') }),
    currency: fc.constantFrom('JPY', 'KWD', 'IQD'),
    repeat: fc.constantFrom('once' as const, { repeatUnit: 'week' as const, repeatEvery: 2 }),
    instalments: fc.constantFrom(null, 3, 999),
    autopay: fc.constantFrom('off' as const, 'withOpenDates' as const),
  },
  { requiredKeys: [] },
);

/** One thing that a person does to their data. */
export const anyStep = fc.record({
  kind: fc.constantFrom(
    'add',
    'act',
    'act',
    'act',
    'act',
    'act',
    'mistake',
    'fromDate',
    'note',
    'split',
    'delete',
  ),
  clock: anyClock,
  pick: fc.nat(),
  bill: anyBill(START),
  action: anyAction,
  edit: anyEdit,
  split: anySplit.map((split) => ({
    ...split,
    people: split.people.map((person) => ({
      ...person,
      basisPoints: split.method === 'percent' ? person.basisPoints : null,
      customAmount: split.method === 'custom' ? person.customAmount : null,
    })),
  })),
  name: anyText.filter((text) => !isBlank(text)),
  note: anyText,
});

export async function take(
  ledger: Ledger,
  step: typeof anyStep extends fc.Arbitrary<infer Step> ? Step : never,
) {
  const { kind, pick, name, note } = step;
  const bills = await ledger.listBills();
  const id = bills[pick % bills.length]?.id;
  if (kind === 'add' || !id) return ledger.addBill({ ...step.bill, name, notes: note });
  if (kind === 'split') {
    const split = await ledger.saveSplit({ ...step.split, title: note, billId: id });
    return ledger.changeSplits(toggleTick(split.id, pick % split.people.length));
  }
  if (kind === 'delete') return ledger.deleteBill(id);
  if (kind === 'act') return ledger.change(id, step.action.rule);
  if (kind !== 'note') return ledger.change(id, editBill(step.edit, { kind }));
  return ledger.change(id, (stored, context) =>
    stored.payments.reduce((noted, payment) => correctPayment(payment.id, { note })(noted, context), stored),
  );
}
