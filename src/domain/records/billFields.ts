import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PAY_TO_LENGTH,
  REMINDER_OFFSETS,
  type BillRecord,
} from '../bills/bill';
import { CATEGORIES, categoryOf } from '../bills/categories';
import { MAX_INSTALMENTS } from '../bills/timeline';
import { defaultsOf, type Fields, type Kind } from './fields';
import {
  AMOUNTS_BY_DAY,
  ascending,
  count,
  DAY,
  DAYS,
  DAYS_BY_DAY,
  ID,
  nullable,
  numbersAmong,
  text,
  TIMESTAMP,
  YES_OR_NO,
} from './kinds';

/** Stored by its number, and exported by its key. */
const CATEGORY: Kind<number> = {
  storedAs: 'plain',
  looksLike: 'text',
  write: (id) => categoryOf(id).key,
  read: (cell) => CATEGORIES.find(({ key }) => key === cell)?.id,
  problem: { is: 'notOneOf', accepted: CATEGORIES.map(({ key }) => key) },
};

const OFFSETS = ascending(numbersAmong(REMINDER_OFFSETS));

/** Its periods are records of their own. */
export const BILL_FIELDS = {
  id: { column: 'id', kind: ID },
  name: { column: 'name', kind: text(MAX_NAME_LENGTH) },
  categoryId: { column: 'category_id', header: 'category', kind: CATEGORY },
  reminderOffsets: { column: 'reminder_offsets', header: 'reminder_days', kind: OFFSETS },
  notes: { column: 'notes', kind: text(MAX_NOTES_LENGTH), default: '' },
  pausedOn: { column: 'paused_on', kind: nullable(DAY), default: null },
  endsOn: { column: 'ends_on', kind: nullable(DAY), default: null },
  instalments: { column: 'instalments', kind: nullable(count(1, MAX_INSTALMENTS)), default: null },
  varies: { column: 'varies', kind: YES_OR_NO, default: false },
  dateAmounts: { column: 'date_amounts', kind: AMOUNTS_BY_DAY, default: {} },
  autopayFrom: { column: 'autopay_from', kind: nullable(DAY), default: null },
  autopayDeclined: { column: 'autopay_declined', kind: DAYS, default: [] },
  createdAt: { column: 'created_at', kind: TIMESTAMP },
  updatedAt: { column: 'updated_at', kind: TIMESTAMP },
  movedDates: { column: 'moved_dates', kind: DAYS_BY_DAY, default: {} },
  instalmentsBefore: { column: 'instalments_before', kind: count(0, MAX_INSTALMENTS), default: 0 },
  endedOn: { column: 'ended_on', kind: nullable(DAY), default: null },
  payTo: { column: 'pay_to', kind: text(MAX_PAY_TO_LENGTH), default: '' },
  cancelBy: { column: 'cancel_by', kind: nullable(DAY), default: null },
  answeredWeekendOffer: { column: 'answered_weekend_offer', kind: YES_OR_NO, default: false },
} satisfies Fields<Omit<BillRecord, 'periods'>>;

export const BILL_DEFAULTS = defaultsOf(BILL_FIELDS);
