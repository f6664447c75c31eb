// What the date fields come to, found by running the rules that will save them.
import { useWatch } from 'react-hook-form';
import type { Bill } from '@/domain/bills/bill';
import type { Day } from '@/domain/calendar/day';
import { changesWhatIsOwed } from '@/domain/editing/edit';
import { editBill } from '@/domain/editing/editBill';
import { dryRun } from '@/domain/ledger/finishWrite';
import { attempt, DateRefusal, Refusal } from '@/domain/ledger/refusal';
import { billOf } from '@/domain/ledger/standing';
import { BILL_DEFAULTS } from '@/domain/records/billFields';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useLedger } from '@/state/bills';
import { asTyped, dateChanges, newTimeline } from './billDraft';
import { blankDraft, type BillForm, type EditorProps } from './billForm';
import { readDates, type DatesForm, type DraftDates } from './datesForm';

/** Dates do not depend on the price, so they are shown before one is typed. */
const ANY_PRICE = { amount: 1, currency: 'USD' };

function newBillWith(dates: DraftDates, today: Day): Bill {
  const { details } = blankDraft(DEFAULT_SETTINGS);
  const stamps = { id: '', createdAt: '', updatedAt: '' };
  return billOf({
    bill: { ...BILL_DEFAULTS, ...details, ...stamps, ...newTimeline(dates, ANY_PRICE, today) },
    payments: [],
  });
}

export interface DraftOutcome {
  dates: DatesForm;
  /** The bill that saving would give. Null while that is not known. */
  bill: Bill | null;
  refusal: Refusal | null;
  /** The dates depend on the person's answer to the question on saving. */
  asks: boolean;
}

/** The form's date fields alone, so that typing a name works out no dates. */
function datesPartOf(form: BillForm): DatesForm {
  const { name, amount, currency, isPriceForAll, varies, autopay, categoryId, ...rest } = form;
  const { reminderOffsets, notes, payTo, hasCancelBy, cancelBy, ...dates } = rest;
  return dates;
}

export function useDraftOutcome({ form: { control }, opened }: EditorProps): DraftOutcome {
  const today = useToday();
  const dates = useWatch({ control, compute: datesPartOf });
  const draft = readDates(dates, useLocale());
  const edit = opened && draft ? dateChanges(opened.draft.dates, draft) : {};
  const asks = Boolean(opened?.hasPast && edit.repeat && dates.typedField === '');
  const isChanged = changesWhatIsOwed(edit);
  const ledger = useLedger(opened && isChanged ? opened.bill.id : null);

  const outcome = attempt(() => {
    if (!draft || asks) return null;
    if (!opened) return newBillWith(draft, today);
    if (!isChanged) return opened.bill;
    return ledger && billOf(dryRun(ledger, editBill(asTyped(edit)), today));
  });
  return outcome instanceof Refusal
    ? { dates, asks, bill: null, refusal: outcome }
    : { dates, asks, bill: outcome, refusal: null };
}

/** A date that lies after the typed last day is said at that field. */
export const isAtEndField = ({ refusal, dates }: DraftOutcome): boolean =>
  dates.end === 'date' && refusal instanceof DateRefusal && refusal.problem.kind === 'afterEnd';
