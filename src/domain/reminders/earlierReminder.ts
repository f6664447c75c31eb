import { REMINDER_OFFSETS, type Bill, type BillDetails, type ReminderOffset } from '../bills/bill';
import { amend, type LedgerRule } from '../ledger/ledger';

/** No reminder helps a bill that has ended, is paused, or is now paid by the bank. */
export const canStillSlip = ({ nextDueDate, pausedOn, autopayFrom }: Bill): boolean =>
  nextDueDate !== null && pausedOn === null && autopayFrom === null;

/** One step before the bill's earliest reminder. Undefined when there is no earlier one. */
export const earlierOffset = ({ reminderOffsets }: BillDetails): ReminderOffset | undefined =>
  REMINDER_OFFSETS.find((offset) => reminderOffsets.every((chosen) => chosen < offset));

export const addReminder =
  (added: ReminderOffset): LedgerRule =>
  (ledger, context) => {
    const chosen = [...ledger.bill.reminderOffsets, added];
    return amend(
      ledger,
      { reminderOffsets: REMINDER_OFFSETS.filter((offset) => chosen.includes(offset)) },
      context,
    );
  };
