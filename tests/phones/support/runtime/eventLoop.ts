import { setImmediate as drainMicrotasks } from 'node:timers/promises';

export const FRAME_MS = 16;

const MAX_TASKS = 50_000;

export interface Clock {
  now: () => number;
  advanceTo: (instant: number) => Promise<void>;
}

/** Milliseconds of work so far. The benchmark has one, so that work takes time; in a test it takes none. */
export type Meter = () => number;

/** Done by another process, which says how long it took. */
type WorkElsewhere = () => Promise<{ milliseconds: number; finish: () => void }>;

interface Task {
  id: number;
  at: number;
  thread: 'js' | 'native';
  run: () => unknown;
}

/** The app's threads, on the phone's clock. Nothing runs until the test lets time pass. */
export function createEventLoop(clock: Clock, onError: (error: unknown) => void, meter: Meter = () => 0) {
  const tasks = new Map<number, Task>();
  const elsewhere: { at: number; work: WorkElsewhere }[] = [];
  let lastId = 0;
  let worked = 0;
  let taskStart: number | undefined;

  const now = () => clock.now() + (taskStart === undefined ? 0 : meter() - taskStart);

  function add(thread: Task['thread'], run: Task['run'], delay: number, id = (lastId += 1)) {
    tasks.set(id, { id, at: now() + delay, thread, run });
    return id;
  }

  function soonest() {
    let first: Task | undefined;
    for (const task of tasks.values()) if (!first || task.at < first.at) first = task;
    return first;
  }

  async function perform({ id, thread, run }: Task) {
    tasks.delete(id);
    if (thread === 'js') taskStart = meter();
    try {
      run();
    } catch (error) {
      onError(error);
    }
    await drainMicrotasks();
    const end = now();
    worked += end - clock.now();
    taskStart = undefined;
    await clock.advanceTo(end);
    for (const { at, work } of elsewhere.splice(0)) {
      const { milliseconds, finish } = await work();
      add('native', finish, Math.max(0, at + milliseconds - end));
    }
  }

  return {
    now,
    /** Milliseconds that the app's thread has been busy. */
    worked: () => worked,
    post: (run: Task['run'], delay = 0) => add('js', run, delay),
    postToUi: (run: Task['run'], delay = 0) => add('native', run, delay),
    repeat(run: Task['run'], interval: number) {
      const tick = () => {
        add('js', tick, Math.max(interval, 1), id);
        run();
      };
      const id = add('js', tick, interval);
      return id;
    },
    cancel: (id: number) => void tasks.delete(id),
    runElsewhere: (work: WorkElsewhere) => void elsewhere.push({ at: now(), work }),
    /** Resolves with true as soon as `isDone` holds after a task, and with false once the time has passed. */
    async runFor(milliseconds: number, isDone = () => false) {
      const end = clock.now() + milliseconds;
      const lastIdAllowed = lastId + MAX_TASKS;
      await drainMicrotasks();
      for (let task = soonest(); task && task.at <= end; task = soonest()) {
        if (lastId > lastIdAllowed) throw new Error(`The app never comes to rest: ${task.run}`);
        await clock.advanceTo(task.at);
        await perform(task);
        if (task.thread === 'js' && isDone()) return true;
      }
      await clock.advanceTo(end);
      return false;
    },
  };
}

export type EventLoop = ReturnType<typeof createEventLoop>;
