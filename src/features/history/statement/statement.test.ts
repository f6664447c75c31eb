import { parse } from 'papaparse';
import { expect, it } from 'vitest';
import type { RecordScope } from '@/domain/history/onTimeRecord';
import { buildStatement } from '@/domain/history/statement';
import { LANGUAGE_TAGS } from '@/i18n/languages';
import { DETAILS, monthly, openLedger, type Ledger } from '../../../../tests/support/ledger';
import { localeOf } from '../../../../tests/support/localeOf';
import { mixedHousehold, TODAY } from '../../../../tests/support/mixedHousehold';
import {
  billsIn,
  daysLateOf,
  feesOf,
  figureOf,
  inEveryHousehold,
  isLate,
  missedIn,
  totalsOf,
  within,
  type Row,
} from '../../../../tests/support/recount';
import { statementAsCsv } from './statementCsv';
import { statementAsPage } from './statementPage';

const english = localeOf('en');
const { money } = english.format;

async function write(ledger: Ledger, scope: RecordScope = {}, { locale = english, withNotes = true } = {}) {
  const statement = buildStatement(await ledger.getStatement(await ledger.listBills(), scope), scope, {
    today: ledger.calendar.today,
    defaultCurrency: 'USD',
    compareNames: locale.format.compareNames,
  });
  const csv = await statementAsCsv(statement, { locale, withNotes });
  const page = await statementAsPage(statement, { locale, withNotes });
  return { statement, page, csv, lines: parse<string[]>(csv, { skipEmptyLines: true }).data };
}

const textOf = (html: string) => html.replace(/(\s*<[^>]+>\s*)+/g, '|');
const sectionOf = (page: string, id: string) =>
  textOf(new RegExp(`id="${id}">(.*?)</section>`, 's').exec(page)![1]);
const rowsOf = (page: string) => /<tbody>(.*)<\/tbody>/s.exec(page)?.[1].trim().split('\n').map(textOf) ?? [];

const plain = (amount: number, currency: string) =>
  amount === 0 ? '' : currency === 'USD' ? (amount / 100).toFixed(2) : String(amount);

function statusOf(row: Row) {
  if (row.paid === null) return 'skipped';
  if (!row.settles) return 'partial';
  return isLate(row) ? 'late' : 'onTime';
}

it('has the rows and figures of a plain recount, as a page and as CSV, whatever the status and currency', () =>
  inEveryHousehold(async (world) => {
    for (const scope of world.choices) {
      const { page, lines } = await write(world.ledger, scope);
      const chosen = billsIn(world, scope);
      const rows = world.rows.filter((row) => chosen.includes(row.bill) && within(row.due, scope.range));
      const missed = missedIn(world, scope);

      const expected = [
        ...rows.map((row) => [
          ...[
            row.due,
            row.bill.name,
            row.paid ?? '',
            plain(row.amount, row.currency),
            plain(row.fee, row.currency),
            '',
          ],
          ...[row.currency, english.t(`status.${statusOf(row)}`), isLate(row) ? String(daysLateOf(row)) : ''],
          ...[row.automatic ? 'Automatic' : '', row.estimate ? 'Estimate' : '', row.note],
        ]),
        ...missed
          .filter(({ dueDate }) => within(dueDate, scope.range))
          .map(({ dueDate, bill, amount, currency, isEstimate }) => [
            ...[dueDate, bill.name, '', '', '', plain(amount, currency)],
            ...[currency, 'Overdue', '', '', isEstimate ? 'Estimate' : '', ''],
          ]),
      ];
      const written = lines.slice(1).map(([due, name, , ...rest]) => [due, name, ...rest]);
      expect(written.map(String).sort()).toEqual(expected.map(String).sort());
      expect(written.map(([due]) => due)).toEqual(expected.map(([due]) => due).sort());
      expect(await world.ledger.countStatementRows(world.bills, scope, TODAY)).toBe(expected.length);

      const onPage = rowsOf(page);
      expect(onPage).toHaveLength(expected.length);
      const wrong = written.filter(([due, , paid, amount, , , , status, days], index) => {
        const dates = [due, paid].filter(Boolean).map(english.format.dayWithYear);
        const parts = [...dates, amount, days ? `|${days} day` : `|${status}|`];
        return !parts.every((part) => onPage[index].replace(/(\d),(\d)/g, '$1$2').includes(part));
      });
      expect(wrong).toEqual([]);

      const { percent, paidCount, onTimeCount, byHandPercent } = figureOf(rows);
      const [totals, fees] = [rows, feesOf(rows)].map((some) => totalsOf(some).map(money).join('|'));
      const late = percent === 100 && paidCount > onTimeCount ? ` · ${paidCount - onTimeCount} late` : '';
      expect(sectionOf(page, 'summary')).toBe(
        [
          `|Summary|Total paid|${totals || '—'}|`,
          fees && `Of which late fees|${fees}|`,
          paidCount > 0
            ? `On time|${percent}%${late}|${onTimeCount} of ${paidCount} on time|`
            : 'On time|—|No payments to count|',
          byHandPercent === null ? '' : `${english.t('onTime.byHand', { percent: `${byHandPercent}%` })}|`,
          missed.length > 0 ? `Overdue|${english.t('year.payments', { count: missed.length })}|` : '',
        ].join(''),
      );
      const owed = totalsOf(missed.map((date) => ({ ...date, estimate: date.isEstimate })));
      expect(sectionOf(page, 'overdue')).toContain(
        missed.length > 0
          ? `|Still owed|${english.t('year.payments', { count: missed.length })}|${owed.map(money).join('|')}|`
          : 'Nothing is overdue',
      );
    }
  }));

async function withAwkwardText() {
  const ledger = await openLedger('2027-03-10');
  const { id } = await ledger.add({ ...DETAILS, name: '<img src=x> & "Co"' }, monthly('2027-01-05'));
  await ledger.add({ ...DETAILS, name: '=1+1' }, monthly('2027-03-01'));
  await ledger.settle(id, [{ dueDate: '2027-01-05', paidDate: '2027-01-09', note: '@secret</td><script>' }]);
  return { ledger, id };
}

it("keeps a person's text as text, and loads nothing", async () => {
  const { page, lines } = await write((await withAwkwardText()).ledger);
  expect(page).not.toMatch(/<(img|script|link)|url\(|@import|https?:/);
  expect(page).toContain('&#60;img src=x&#62; &#38; &#34;Co&#34;');
  expect(page).toContain('@secret&#60;/td&#62;&#60;script&#62;');
  expect(lines.flat()).toEqual(expect.arrayContaining(["'=1+1", "'@secret</td><script>"]));
});

it('can leave the notes out, and says that it has', async () => {
  const { page, csv } = await write((await withAwkwardText()).ledger, {}, { withNotes: false });
  expect(page + csv).not.toContain('secret');
  expect(page).toContain('Notes are left out.');
});

it('says whose record it is and what it covers, and lists what is overdue outside its dates', async () => {
  const { ledger, id } = await withAwkwardText();
  await ledger.set(id, { name: 'Rent' });
  const { page } = await write(ledger, { billId: id, range: { from: '2027-01-01', to: '2027-01-31' } });
  expect(textOf(page)).toContain(
    '|Rent|Due dates: Jan 1, 2027 – Jan 31, 2027|Prepared on: Mar 10, 2027|This is the payer’s own record',
  );
  expect(rowsOf(page)).toHaveLength(1);
  expect(sectionOf(page, 'overdue')).toContain('|Rent|Overdue since Feb 5, 2027|2 payments|$1,000.00|');
});

it.each(LANGUAGE_TAGS)('is written whole in %s', async (language) => {
  const locale = localeOf(language);
  const { page, statement } = await write(await mixedHousehold(3), {}, { locale });
  expect(page).toContain(`<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">`);
  expect(page).toContain(`<h1>${locale.t('statement.title')}</h1>`);
  expect(rowsOf(page)).toHaveLength(statement.rows.length);
  expect(page.slice(page.indexOf('<body>'))).not.toMatch(/\{\{|undefined|NaN|\[object|statement\./);
});
