import { QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { afterPaint } from '@/platform/afterPaint';
import { queryClient, readAgain } from './queryClient';

vi.mock('@/platform/errorLog', () => ({ noteError: vi.fn() }));
vi.mock('@/platform/afterPaint', () => ({ afterPaint: vi.fn() }));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  { when: 'after', wait: 100 },
  { when: 'during', wait: 5 },
])(
  'a write $when their first read reaches the screen in sight at once, and a hidden one after the paint',
  async ({ wait }) => {
    let stored = 'old';
    function queryFn() {
      const read = stored;
      return new Promise((resolve) => setTimeout(() => resolve(read), 10));
    }
    const screens = [true, false].map(
      (isShown) =>
        new QueryObserver(queryClient, {
          queryKey: [wait, isShown],
          queryFn,
          meta: { isOnScreen: () => isShown },
        }),
    );
    for (const screen of screens) onTestFinished(screen.subscribe(vi.fn()));
    const areCurrent = () => screens.map((screen) => screen.getCurrentResult().data === stored);
    await vi.advanceTimersByTimeAsync(wait);

    stored = 'new';
    readAgain();
    await vi.advanceTimersByTimeAsync(100);
    expect(areCurrent()).toEqual([true, false]);
    vi.mocked(afterPaint).mock.lastCall![0]();
    await vi.advanceTimersByTimeAsync(100);
    expect(areCurrent()).toEqual([true, true]);
  },
);
