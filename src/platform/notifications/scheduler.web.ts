import { now, today } from '../clock';
import { createMemoryScheduler } from './memoryScheduler';
import type { PermissionStatus, ReminderScheduler } from './ReminderScheduler';

const MINUTE_MS = 60_000;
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

export const scheduler: ReminderScheduler = {
  ...inMemory,
  listen(events) {
    let timer: ReturnType<typeof setTimeout>;
    // Reminders fall on whole minutes, and one long timer would stall while the computer sleeps.
    const tick = (): void => {
      timer = setTimeout(tick, MINUTE_MS - (now() % MINUTE_MS));
      inMemory.deliverDue(today());
    };
    const stopListening = inMemory.listen(events);
    tick();
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  },
};
