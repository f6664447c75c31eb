export { permissionStore } from '@/state/reminders/stores';
