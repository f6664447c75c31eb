// The statement as one HTML page, which a phone prints to PDF. It has no script, and loads nothing.
import { feeOf, type Statement, type StatementRow } from '@/domain/history/statement';
import type { Money } from '@/domain/money/money';
import { moneyOf, statusOf } from '@/domain/payments/payment';
import type { Locale } from '@/i18n/locale';
import { categoryName, paymentStatusName, percentOrDash } from '@/i18n/phrases';
import { byHandOf, countsOf, lateOf } from '../figureWords';
import { markup, type Markup } from './markup';
import { pageStyle } from './pageStyle';
import { writeRows, type Writing } from './writing';

interface Column {
  heading: string;
  /** A class of `pageStyle`. */
  look: 'day' | 'amount' | 'typed' | 'status';
  cell: (row: StatementRow) => Markup | string | null | undefined;
}

const NOTHING = '—';

const beneath = (text: string | false | null | undefined): Markup | null =>
  text ? markup`<small>${text}</small>` : null;

const amountsOf = ({ format }: Locale, totals: Money[]): Markup[] =>
  totals.map((money) => markup`<div>${format.money(money)}</div>`);

function amountCell({ t, format }: Locale, { payment }: StatementRow): Markup | string {
  if (!payment?.paidDate) return NOTHING;
  const fee = payment.lateFee > 0 && t('payment.withFee', { amount: format.money(feeOf(payment)) });
  return markup`${format.money(moneyOf(payment))}${beneath(fee)}${beneath(payment.isEstimate && t('statement.estimate'))}`;
}

function statusCell(locale: Locale, { payment, owed }: StatementRow): Markup {
  const { t, format } = locale;
  if (!payment) {
    const rest = t('common.nameAndValue', { name: t('statement.owed'), value: format.money(owed) });
    return markup`<span class="bad">${t('statement.overdue')}</span>${beneath(rest)}`;
  }
  const status = paymentStatusName(locale, payment);
  const shown = statusOf(payment) === 'late' ? markup`<span class="bad">${status}</span>` : status;
  return markup`${shown}${beneath(payment.isAutomatic && t('payment.automatic'))}`;
}

function columnsOf({ bills, rows }: Statement, { locale, withNotes }: Writing): Column[] {
  const { t, format } = locale;
  const columns: (Column | false)[] = [
    { heading: t('field.dueDate'), look: 'day', cell: ({ dueDate }) => format.dayWithYear(dueDate) },
    bills.length > 1 && {
      heading: t('filter.bill'),
      look: 'typed',
      cell: ({ bill }) => format.userText(bill.name),
    },
    {
      heading: t('payment.paidDate'),
      look: 'day',
      cell: ({ payment }) => (payment?.paidDate ? format.dayWithYear(payment.paidDate) : NOTHING),
    },
    { heading: t('statement.amountPaid'), look: 'amount', cell: (row) => amountCell(locale, row) },
    { heading: t('filter.status'), look: 'status', cell: (row) => statusCell(locale, row) },
    withNotes &&
      rows.some(({ payment }) => payment?.note) && {
        heading: t('statement.note'),
        look: 'typed',
        cell: ({ payment }) => payment?.note && format.userText(payment.note),
      },
  ];
  return columns.filter((column) => column !== false);
}

/** Unless it is of all the bills, it names each one, so that a reader can tell what was left out. */
function headerOf({ scope, bills, today }: Statement, { locale, withNotes }: Writing): Markup {
  const { t, format } = locale;
  const { billId, categoryId, search, range } = scope;
  const line = (name: string, value: string): Markup =>
    markup`<p>${t('common.nameAndValue', { name, value })}</p>`;
  const isAll = billId === undefined && categoryId === undefined && search === undefined;
  const names = format.facts(...bills.map(({ name }) => name));
  const dates =
    range && t('filter.between', { from: format.dayWithYear(range.from), to: format.dayWithYear(range.to) });
  return markup`<header>
<h1>${t('statement.title')}</h1>
<p class="subject">${isAll ? t('statement.allBills') : names}</p>
${categoryId !== undefined && line(t('field.category'), categoryName(locale, categoryId))}
${line(t('statement.dueDates'), dates ?? t('filter.all'))}
${line(t('statement.madeOn'), format.dayWithYear(today))}
<p class="quiet">${t('statement.own', { app: t('app.name') })} ${!withNotes && t('statement.notesLeftOut')}</p>
</header>`;
}

function summaryOf({ totals, fees, figure, overdue }: Statement, locale: Locale): Markup {
  const { t, format } = locale;
  const fact = (name: string, value: Markup | Markup[] | string): Markup =>
    markup`<tr><td>${name}</td><td class="amount"><b>${value}</b></td></tr>`;
  const percent = format.facts(percentOrDash(locale, figure.percent), lateOf(locale, figure));
  return markup`<section class="together" id="summary">
<h2>${t('statement.summary')}</h2>
<table>
${fact(t('history.totalPaid'), totals.length > 0 ? amountsOf(locale, totals) : NOTHING)}
${fees.length > 0 && fact(t('statement.feesIncluded'), amountsOf(locale, fees))}
${fact(t('status.onTime'), markup`${percent}${beneath(countsOf(locale, figure))}${beneath(byHandOf(locale, figure))}`)}
${overdue.count > 0 && fact(t('statement.overdue'), markup`<span class="bad">${t('year.payments', { count: overdue.count })}</span>`)}
</table>
</section>`;
}

function overdueOf({ overdue, overdueBills, scope, today }: Statement, locale: Locale): Markup {
  const { t, format } = locale;
  const heading = markup`<h2>${t('statement.overdueOn', { date: format.dayWithYear(today) })}</h2>`;
  if (overdue.count === 0)
    return markup`<section class="together" id="overdue">${heading}<p>${t('catchUp.nothing')}</p></section>`;
  const rows = overdueBills.map(
    ({ bill, since, count, totals }) => markup`<tr><td class="typed">${format.userText(bill.name)}</td>
<td>${t('catchUp.since', { date: format.dayWithYear(since) })}</td><td>${t('year.payments', { count })}</td>
<td class="amount">${amountsOf(locale, totals)}</td></tr>`,
  );
  return markup`<section class="together" id="overdue">${heading}
${scope.range && markup`<p class="quiet">${t('statement.allOverdue')}</p>`}
<table>${rows}
<tr class="bad"><td colspan="2">${t('statement.owed')}</td><td>${t('year.payments', { count: overdue.count })}</td>
<td class="amount">${amountsOf(locale, overdue.totals)}</td></tr>
</table>
</section>`;
}

export async function statementAsPage(statement: Statement, writing: Writing): Promise<string> {
  const { locale, report } = writing;
  const { t, language, isRtl } = locale;
  const columns = columnsOf(statement, writing);
  const rows = await writeRows(
    statement.rows,
    (row) =>
      markup`<tr>${columns.map(({ look, cell }) => markup`<td class="${look}">${cell(row)}</td>`)}</tr>\n`,
    report,
  );
  const headings = columns.map(
    ({ look, heading }) =>
      markup`<th scope="col"${look === 'amount' && markup` class="amount"`}>${heading}</th>`,
  );
  const table = markup`<table class="dates"><thead><tr>${headings}</tr></thead>\n<tbody>\n${rows}</tbody></table>`;
  const hasAutomatic = statement.rows.some(({ payment }) => payment?.isAutomatic);
  return markup`<!doctype html>
<html lang="${language}" dir="${isRtl ? 'rtl' : 'ltr'}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${t('statement.title')}</title>
<style>${pageStyle(locale)}</style>
</head>
<body>
${headerOf(statement, writing)}
${rows.length > 0 ? table : markup`<p class="dates">${t('statement.empty')}</p>`}
${summaryOf(statement, locale)}
${overdueOf(statement, locale)}
<p class="method quiet">${t('statement.method')} ${hasAutomatic && t('statement.automaticMethod')}</p>
</body>
</html>
`.html;
}
