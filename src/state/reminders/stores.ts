import { createStore, useStore } from 'zustand';
import { wantsReminders } from '@/domain/reminders/reminder';
import type { PermissionStatus } from '@/platform/notifications/ReminderScheduler';
import { householdStore } from '../bills';
import type { Coverage, SyncOutcome } from './reminderSync';

// Apart from the sync itself, so that the first screen can follow them without loading it.

export const permissionStore = createStore<PermissionStatus | null>(() => null);
export const outcomeStore = createStore<SyncOutcome>(() => ({ problem: null, setUntil: null }));
export const coverageStore = createStore<Coverage | null>(() => null);

export const useSomeBillWantsReminders = (): boolean =>
  useStore(householdStore, ({ bills }) => bills.some(wantsReminders));
