// The ways to the app's forms, sheets and dialogs. Each starts on Home, after `launchBehind`.
import { launch, waitUntil, whileAway } from './appProcess';
import { declineExactAlarms, fillBill, openRow, pick, tap, type } from './person';

/** It is 10 March 2027. Rent of 1,200 is owed for 2 February and 2 March, and Power, which varies, for the 5th of each. */
export async function launchBehind() {
  await launch();
  await fillBill('Rent', '1200', '2027-02-02');
  await tap('bill-save');
  await declineExactAlarms();
  await fillBill('Power', '80', '2027-02-05');
  await tap('bill-varies', 'bill-save');
  await whileAway(() => waitUntil('2027-03-10 10:00'));
}

export async function onBill(name: string, ...testIDs: string[]) {
  await openRow('row-overdue', name);
  await tap(...testIDs);
}

/** Ends on the question about a new price, for a bill with a payment. */
export async function changeRent() {
  await tap('pay-urgent');
  await onBill('Rent', 'edit-bill');
  await type('bill-amount', '1300');
  await tap('bill-save');
}

/** Ends on Saved splits, where the second person owes the first 50 since 1 March. */
export async function saveSplit() {
  await tap('tab-splitter');
  await type('split-total', '100');
  await tap('split-details', 'split-form-payer-0');
  await pick('split-date', '2027-03-01');
  await tap('split-calculate', 'split-save', 'split-new', 'open-saved-splits');
}

export async function openRepayment() {
  await saveSplit();
  await openRow('owed-row');
}
