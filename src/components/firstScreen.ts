import { createStore } from '@/platform/store';

/** True once the first screen has been painted. Work that it can do without waits for this. */
export const firstScreenShown = createStore(false);
