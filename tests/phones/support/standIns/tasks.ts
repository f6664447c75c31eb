import type { Bridge } from '../runtime/bridge';

const EVENT_NAME = 'TaskManager.executeTask';

export type TaskKind = 'backgroundFetch' | 'notificationButton';

/** The native halves of expo-task-manager and of the two modules that give it tasks. The system keeps their names. */
export function createTasks() {
  const registered = new Map<string, { kind: TaskKind; options: unknown }>();
  const unfinished = new Set<string>();
  let lastEventId = 0;
  let deliver: (event: object) => void;

  function modules({ expoModule }: Bridge) {
    // Events wait until the app's code listens.
    const waiting: object[] = [];
    deliver = (event) => void waiting.push(event);
    const manager = expoModule({
      EVENT_NAME,
      startObserving() {
        deliver = (event) => manager.send(EVENT_NAME, event);
        waiting.splice(0).forEach(deliver);
      },
      isTaskRegisteredAsync: async (name: string) => registered.has(name),
      unregisterTaskAsync: async (name: string) => void registered.delete(name),
      notifyTaskFinishedAsync: async (_name: string, { eventId }: { eventId: string }) =>
        void unfinished.delete(eventId),
    });
    const registrar = (kind: TaskKind) =>
      expoModule({
        registerTaskAsync: async (name: string, options: unknown) =>
          void registered.set(name, { kind, options }),
      });
    return {
      ExpoTaskManager: manager,
      ExpoBackgroundFetch: registrar('backgroundFetch'),
      ExpoBackgroundNotificationTasksModule: registrar('notificationButton'),
    };
  }

  const ofKind = (wanted: TaskKind) => [...registered].filter(([, { kind }]) => kind === wanted);

  return {
    modules,
    optionsOf: (kind: TaskKind) => ofKind(kind).map(([, { options }]) => options),
    /** Once it is false, the system may end the process. */
    isBusy: () => unfinished.size > 0,
    start(kind: TaskKind, data: object) {
      for (const [taskName] of ofKind(kind)) {
        const eventId = String((lastEventId += 1));
        unfinished.add(eventId);
        deliver({ data, error: null, executionInfo: { eventId, taskName } });
      }
    },
  };
}
