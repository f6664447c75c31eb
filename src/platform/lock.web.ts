import type * as Phone from './lock';

// A browser has no face, fingerprint or passcode to ask for, so the lock is not offered.

export const canLock: typeof Phone.canLock = false;
export const checkOwner: typeof Phone.checkOwner = async () => 'noPasscode';
export const onPresence: typeof Phone.onPresence = () => () => undefined;
export const leaveApp: typeof Phone.leaveApp = () => undefined;
