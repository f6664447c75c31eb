import { useEffect } from 'react';
import { DOUBLE_TAP_REACH, recentTap } from './tapGuard';
import type * as Phone from './TapShield';

function coverRecentTaps(): () => void {
  const patch = document.createElement('div');
  const size = `${2 * DOUBLE_TAP_REACH}px`;
  Object.assign(patch.style, { position: 'fixed', zIndex: '10000', width: size, height: size });
  // It must not take the focus from a field that the first half opened.
  patch.addEventListener('mousedown', (event) => event.preventDefault());
  return recentTap.subscribe((tap) => {
    if (!tap?.place) return patch.remove();
    patch.style.left = `${tap.place.x - DOUBLE_TAP_REACH}px`;
    patch.style.top = `${tap.place.y - DOUBLE_TAP_REACH}px`;
    document.body.append(patch);
  });
}

/** A browser's dialogs lie above the app's root, so the patch does too. */
export const TapShield: typeof Phone.TapShield = () => {
  useEffect(coverRecentTaps, []);
  return null;
};
