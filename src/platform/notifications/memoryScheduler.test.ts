import { describe, expect, it } from 'vitest';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { createReminderSync } from '@/state/reminders/reminderSync';
import { DETAILS, ledgerOn, monthly } from '../../../tests/support/ledger';
import { localeOf } from '../../../tests/support/localeOf';
import { createMemoryScheduler } from './memoryScheduler';
import type { PermissionStatus } from './ReminderScheduler';

async function syncRentDueInFiveDays(permission: PermissionStatus) {
  const clock = { now: Date.parse('2027-05-01T12:00Z') };
  const now = () => clock.now;
  const onScreen = new Set<string>();
  const repository = await ledgerOn({ newId: () => 'rent', now, today: () => '2027-05-01' });
  await repository.add({ ...DETAILS, reminderOffsets: [1, 3] }, monthly('2027-05-06'));

  /** A page keeps only what was stored. */
  async function openPage() {
    onScreen.clear();
    const scheduler = createMemoryScheduler({
      now,
      permission: () => permission,
      requestPermission: async () => undefined,
      present({ title }) {
        onScreen.add(title);
        return () => onScreen.delete(title);
      },
    });
    let bills = await repository.listBills();
    const run = createReminderSync({
      repository,
      scheduler,
      now,
      timeZone: () => 'UTC',
      bills: () => bills,
      settings: () => DEFAULT_SETTINGS,
      locale: () => localeOf('en'),
      onPermission: () => undefined,
      onCoverage: () => undefined,
      onError: (error) => expect.fail(String(error)),
    });
    async function sync() {
      bills = await repository.listBills();
      await run();
    }
    await sync();
    return { scheduler, sync };
  }
  return { clock, repository, onScreen, openPage, ...(await openPage()) };
}

describe('the in-memory scheduler', () => {
  it('holds two reminders, at 09:00 on day 2 and day 4', async () => {
    const { scheduler } = await syncRentDueInFiveDays('granted');
    expect(await scheduler.listPending()).toMatchObject([
      { fireAt: Date.parse('2027-05-03T09:00Z'), title: 'Rent due in 3 days' },
      { fireAt: Date.parse('2027-05-05T09:00Z'), title: 'Rent due tomorrow' },
    ]);
  });

  it('schedules nothing when permission is denied', async () => {
    const { scheduler, clock } = await syncRentDueInFiveDays('denied');
    const text = { title: 'Rent', body: '', buttons: 'pay' } as const;
    expect(await scheduler.schedule('rent', '2027-05-06', 1, clock.now + 1000, text)).toBeNull();
    expect(await scheduler.listPending()).toEqual([]);
  });

  it('shows a reminder when its time comes, and takes it down when the date is settled', async () => {
    const { scheduler, clock, repository, sync, onScreen } = await syncRentDueInFiveDays('granted');
    clock.now = Date.parse('2027-05-03T09:00Z');
    scheduler.deliverDue('2027-05-03');
    expect([...onScreen]).toEqual(['Rent due in 3 days']);
    expect(await scheduler.listPending()).toMatchObject([{ offsetDays: 1 }]);

    await repository.settle('rent', [{ dueDate: '2027-05-06', paidDate: null }]);
    await sync();
    expect([...onScreen]).toEqual([]);
  });
});

describe('a page that was closed', () => {
  it.each([
    ['2027-05-03T10:00Z', 'Rent due in 3 days'],
    ['2027-05-04T08:00Z', 'Rent due in 2 days'],
    ['2027-05-05T10:00Z', 'Rent due tomorrow'],
    ['2027-05-20T10:00Z', 'Rent is 14 days overdue'],
  ])('shows what it missed at %s, once, in words true for that day', async (time, title) => {
    const { clock, onScreen, openPage } = await syncRentDueInFiveDays('granted');
    clock.now = Date.parse(time);
    await openPage();
    expect([...onScreen]).toEqual([title]);
    await openPage();
    expect([...onScreen]).toEqual([]);
  });

  it('does not show one that it showed before it closed', async () => {
    const { clock, scheduler, sync, onScreen, openPage } = await syncRentDueInFiveDays('granted');
    clock.now = Date.parse('2027-05-03T09:00Z');
    scheduler.deliverDue('2027-05-03');
    await sync();
    await openPage();
    expect([...onScreen]).toEqual([]);
  });

  it('does not show one whose date is no longer open', async () => {
    const { clock, repository, onScreen, openPage } = await syncRentDueInFiveDays('granted');
    await repository.settle('rent', [{ dueDate: '2027-05-06', paidDate: null }]);
    clock.now = Date.parse('2027-05-04T10:00Z');
    await openPage();
    expect([...onScreen]).toEqual([]);
  });
});
