import type { ComingReminder } from '@csm/contract/schemas/notifications';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { cancelScheduledNotificationAsync, getAllScheduledNotificationsAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { withAlertLog, type AlertLog } from './alert-log';
import { systemAlerts } from './system-alerts';

/** What a phone does for the app while it is closed. A browser does none of it. */
interface ClosedApp {
  /** Must be called as the bundle loads: the system may start the app for this alone. */
  whenWoken(work: () => Promise<void>): void;
  startWaking(): Promise<void>;
  stopWaking(): Promise<void>;
  /** Makes these the scheduled reminders, in place of any others. */
  scheduleReminders(reminders: ComingReminder[]): Promise<void>;
  /** Whether the phone already gave this reminder by itself. If it was still going to, it no longer will. */
  takeOverReminder(log: AlertLog, tag: string): Promise<'given' | 'ours'>;
}

const task = 'check-notifications';
const rememberedReminders = 200;

const waitingTags = async (): Promise<string[]> =>
  (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);

async function cancel(log: AlertLog, tag: string): Promise<void> {
  await cancelScheduledNotificationAsync(tag);
  log.reminders = log.reminders.filter((other) => other !== tag);
}

export const closedApp: ClosedApp | undefined = {
  whenWoken: (work) =>
    defineTask(task, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  // In minutes, and the least that either system allows.
  startWaking: () => registerTaskAsync(task, { minimumInterval: 15 }),
  stopWaking: () => unregisterTaskAsync(task),

  scheduleReminders: (reminders) =>
    withAlertLog(async (log) => {
      const waiting = await waitingTags();
      const given = log.reminders.filter((tag) => !waiting.includes(tag));
      const wanted = reminders.filter(({ tag, at }) => !given.includes(tag) && Date.parse(at) > Date.now());
      const tags = wanted.map(({ tag }) => tag);
      for (const tag of waiting) if (!tags.includes(tag)) await cancel(log, tag);
      // Under the same tag it replaces the earlier one, whose hour or language may be out of date.
      for (const { at, ...reminder } of wanted)
        await systemAlerts.show({ ...reminder, subject: 'event_reminder' }, new Date(at));
      log.reminders = [...given, ...tags].slice(-rememberedReminders);
    }),

  async takeOverReminder(log, tag) {
    if ((await waitingTags()).includes(tag)) await cancel(log, tag);
    return log.reminders.includes(tag) ? 'given' : 'ours';
  },
};
