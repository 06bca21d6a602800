import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';

import { addBankDays } from './bank-days';
import { finishesAt } from './gala-phase';

interface Scheduled {
  startsAt: string;
  timeZone: string;
}

const DUE_AFTER_HOURS = 72;

const sooner = (a: Date, b: Date): string => new Date(Math.min(a.getTime(), b.getTime())).toISOString();

/**
 * The seats stay held to the end of the bank day after the due date, at the venue: a transfer made on the last day
 * shows on the next day's statement. Server only, as all that converts time zones.
 */
export function deadlinesFor(placedAt: string, gala: Scheduled): { dueAt: string; expiresAt: string } {
  const due = addHours(placedAt, DUE_AFTER_HOURS);
  const graceDay = addBankDays(new TZDate(due, gala.timeZone), 1);
  return {
    dueAt: sooner(due, new Date(gala.startsAt)),
    expiresAt: sooner(startOfDay(addDays(graceDay, 1)), finishesAt(gala)),
  };
}

export const CONFIRM_HOURS = 24;

/** Until when an order can be confirmed. A link that is mailed again lasts no longer, and the shop closes at the start. */
export const confirmBy = (placedAt: string, gala: Scheduled): string =>
  sooner(addHours(placedAt, CONFIRM_HOURS), new Date(gala.startsAt));

/** In the last two bank days before the gala, an ordinary transfer may arrive too late. */
export const needsInstantTransfer = ({ startsAt, timeZone }: Scheduled, now: Date): boolean =>
  now >= startOfDay(addBankDays(new TZDate(new Date(startsAt), timeZone), -2));
