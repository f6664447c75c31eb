import { createStore } from 'zustand';
import { repository } from '@/data/appRepository';
import { OpenFailure, type OpenProblem } from '@/data/database';
import { noteError } from '@/platform/errorLog';
import { loadHousehold } from './bills';

export type { OpenProblem };

export interface DatabaseState {
  status: 'opening' | 'ready' | OpenProblem;
  /** From 0 to 1 while an older format is being upgraded. */
  upgraded: number | null;
}

export const databaseStore = createStore<DatabaseState>(() => ({ status: 'opening', upgraded: null }));

/** The bills are read here too, so that the first screen is drawn once, filled. It never rejects. */
export async function openData(): Promise<void> {
  try {
    await repository.open((upgraded) => databaseStore.setState({ upgraded }));
    await loadHousehold();
    databaseStore.setState({ status: 'ready', upgraded: null });
  } catch (error) {
    noteError('open', error);
    databaseStore.setState({
      status: error instanceof OpenFailure ? error.problem : 'unreadable',
      upgraded: null,
    });
  }
}
