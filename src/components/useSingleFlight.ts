import { useRef, useState } from 'react';

/** Wraps an action so that taps are ignored while it runs. State alone would let two taps in one frame through. */
export function useSingleFlight(): [isBusy: boolean, run: (action: () => Promise<unknown>) => void] {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  function run(action: () => Promise<unknown>): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    void action().finally(() => {
      isRunning.current = false;
      setBusy(false);
    });
  }
  return [isBusy, run];
}
