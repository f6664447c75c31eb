import type { PermissionStatus } from '@/platform/notifications/ReminderScheduler';
import { createStore } from 'zustand';
import type { SyncOutcome } from './reminderSync';

// Apart from the sync itself, so that the first screen can follow them without loading it. Null before the first run.

export const permissionStore = createStore<PermissionStatus | null>(() => null);
export const outcomeStore = createStore<SyncOutcome | null>(() => null);
