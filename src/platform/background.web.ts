import type * as Phone from './background';

// A page does nothing once it is closed.

export const defineBackgroundTasks: typeof Phone.defineBackgroundTasks = () => undefined;

export const registerBackgroundTasks: typeof Phone.registerBackgroundTasks = async () => undefined;
