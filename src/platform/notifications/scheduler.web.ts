import { minuteStore, now, today } from '../clock';
import { noteError } from '../errorLog';
import { createMemoryScheduler } from './memoryScheduler';
import type { PermissionStatus, ReminderScheduler } from './ReminderScheduler';

const STATUSES: Record<NotificationPermission, PermissionStatus> = {
  granted: 'granted',
  default: 'askable',
  denied: 'denied',
};

const inMemory = createMemoryScheduler({
  now,
  permission: () => ('Notification' in window ? STATUSES[Notification.permission] : 'denied'),
  requestPermission: () => Notification.requestPermission(),
  present({ title, body }, onTap) {
    const notification = new Notification(title, { body });
    notification.onclick = () => {
      window.focus();
      onTap();
    };
    return () => notification.close();
  },
});

function deliverDue(): void {
  try {
    inMemory.deliverDue(today());
  } catch (error) {
    // Browsers on phones refuse to show one, which must not stop the clock's other listeners.
    noteError('reminder delivery', error);
  }
}

export const scheduler: ReminderScheduler = {
  ...inMemory,
  listen(events) {
    // Reminders fall on whole minutes.
    const stops = [inMemory.listen(events), minuteStore.subscribe(deliverDue)];
    return () => stops.forEach((stop) => stop());
  },
};
