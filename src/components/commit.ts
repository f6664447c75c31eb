import { showToast } from './overlay/toast';
import { saveSetting } from '@/state/settings';
import { Refusal } from '@/domain/refusal';
import type { Settings } from '@/domain/settings';
import { currentLocale } from '@/state/locale';
import { createStore } from 'zustand';
import { readAgain } from '@/state/queryClient';

/** Goes up with every write, for work that must follow the data. */
export const revision = createStore(() => 0);

function reportFailure(error: unknown): null {
  const { t } = currentLocale();
  showToast(error instanceof Refusal ? t(`refusal.${error.reason}`) : t('failure.write'), { isError: true });
  return null;
}

/** For a read that a tap needs, and that no screen is there to report. */
export function reportUnreadable(): null {
  showToast(currentLocale().t('failure.readTitle'), { isError: true });
  return null;
}

/** Every write of a person's goes through here. Null means that nothing changed, and that they have been told. */
export async function commit<Result>(write: () => Promise<Result>): Promise<{ result: Result } | null> {
  const done = await write().then((result) => ({ result }), reportFailure);
  if (!done) return null;
  await readAgain();
  revision.setState(revision.getState() + 1);
  return done;
}

export const changeSetting = <Name extends keyof Settings>(
  name: Name,
  value: Settings[Name],
): Promise<boolean> =>
  saveSetting(name, value).then(
    () => true,
    (error) => reportFailure(error) ?? false,
  );
