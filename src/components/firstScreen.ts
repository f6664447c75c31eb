import { createStore } from 'zustand';

/** True once the first screen has been painted. Work that it can do without waits for this. */
export const firstScreenShown = createStore(() => false);
