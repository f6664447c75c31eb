import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { waitBriefly } from './queryClient';

vi.mock('@/platform/errorLog', () => ({ noteError: vi.fn() }));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  { read: 20, wait: 20 },
  { read: 5000, wait: 100 },
])('a tap waits $wait ms for a read that takes $read', async ({ read, wait }) => {
  const goOn = vi.fn();
  void waitBriefly(new Promise((resolve) => setTimeout(resolve, read))).then(goOn);
  await vi.advanceTimersByTimeAsync(wait - 1);
  expect(goOn).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(goOn).toHaveBeenCalledOnce();
});
