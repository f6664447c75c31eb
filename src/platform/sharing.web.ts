import type * as Phone from './sharing';

export const shareText: typeof Phone.shareText = async (text) => {
  if (!('share' in navigator)) return false;
  try {
    await navigator.share({ text });
    return true;
  } catch (error) {
    // Closing the sheet rejects too, and is not a failure.
    return error instanceof DOMException && error.name === 'AbortError';
  }
};
