import pLimit from 'p-limit';

import { storage } from '@/platform/storage';

/** Opened here, which the server has not heard yet. */
export interface OpenedMessage {
  seq?: number;
  tag?: string;
  at: number;
}

/** What this device has already told its owner. It outlives the app, and the background task and other tabs share it. */
export interface AlertLog {
  /** The newest message that was dealt with. Absent until the account's inbox is first seen here. */
  seq?: number;
  /** Tags of the reminders that were handed to the system. */
  reminders: string[];
  lastTap?: string;
  opened?: OpenedMessage[];
}

const key = 'alert-log';
const inTurn = pLimit(1);

/** Lends the log to one piece of work at a time, and stores what it changed. */
export const withAlertLog = <Result>(work: (log: AlertLog) => Result | Promise<Result>): Promise<Result> =>
  inTurn(async () => {
    const stored = (await storage.getItem(key)) ?? '{"reminders":[]}';
    const log = JSON.parse(stored) as AlertLog;
    const result = await work(log);
    if (JSON.stringify(log) !== stored) await storage.setItem(key, JSON.stringify(log));
    return result;
  });

export const forgetAlertLog = (): Promise<void> => inTurn(() => storage.removeItem(key));
