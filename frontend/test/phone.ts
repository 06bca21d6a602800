interface Request {
  identifier: string;
  content: { title: string; body: string; data: any };
  trigger: any;
}

const tapListeners = new Set<(response: unknown) => void>();
const tasks = new Map<string, () => Promise<number>>();
let lastResponse: unknown = null;
let made = 0;

const fresh = () => ({
  permission: { granted: true, canAskAgain: true },
  /** What its owner answers when asked for permission. */
  agrees: true,
  timesAsked: 0,
  badge: 0,
  shown: [] as Request[],
  scheduled: new Map<string, Request>(),
  registeredTasks: new Map<string, object>(),
});

/** Stands in for the system's notification centre and background scheduler. */
export const phone = {
  ...fresh(),
  channels: new Map<string, { name: string }>(),
  /** Lets the moment of a scheduled notification come. */
  ring(identifier: string) {
    phone.shown.push(phone.scheduled.get(identifier)!);
    phone.scheduled.delete(identifier);
  },
  tap(request: Request) {
    lastResponse = { notification: { request, date: 1 } };
    tapListeners.forEach((listener) => listener(lastResponse));
  },
  /** Runs every task that is defined, and answers their results. */
  wakeApp: () => Promise.all([...tasks.values()].map((task) => task())),
  reset() {
    Object.assign(phone, fresh());
    lastResponse = null;
  },
};

export const notificationsModule = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => phone.permission,
  async requestPermissionsAsync() {
    phone.timesAsked++;
    return (phone.permission = { ...phone.permission, granted: phone.agrees });
  },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (id: string, channel: { name: string }) =>
    phone.channels.set(id, channel),
  setBadgeCountAsync: async (count: number) => (phone.badge = count),
  async scheduleNotificationAsync({ identifier = `made-${made++}`, content, trigger }: Request) {
    if (trigger?.date) phone.scheduled.set(identifier, { identifier, content, trigger });
    else phone.shown.push({ identifier, content, trigger });
  },
  getAllScheduledNotificationsAsync: async () => [...phone.scheduled.values()],
  cancelScheduledNotificationAsync: async (identifier: string) => phone.scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  dismissAllNotificationsAsync: async () => (phone.shown = []),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => (lastResponse = null),
  addNotificationResponseReceivedListener(listener: (response: unknown) => void) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};

export const backgroundTaskModule = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name: string, options: object) => phone.registeredTasks.set(name, options),
  unregisterTaskAsync: async (name: string) => phone.registeredTasks.delete(name),
};

export const taskManagerModule = {
  defineTask: (name: string, task: () => Promise<number>) => tasks.set(name, task),
};
