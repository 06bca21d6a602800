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

interface Deadlines {
  dueAt: string;
  expiresAt: string;
}

const expiryAfter = (due: Date, { timeZone }: Scheduled): Date =>
  startOfDay(addDays(addBankDays(new TZDate(due, timeZone), 1), 1));

/**
 * The seats stay held to the end of the bank day after the due date, at the venue: a transfer made on the last day
 * shows on the next day's statement. Server only, as all that converts time zones.
 */
export const deadlinesUntil = (due: Date, gala: Scheduled): Deadlines => ({
  dueAt: sooner(due, new Date(gala.startsAt)),
  expiresAt: sooner(expiryAfter(due, gala), finishesAt(gala)),
});

export const deadlinesFor = (placedAt: string, gala: Scheduled): Deadlines =>
  deadlinesUntil(addHours(placedAt, DUE_AFTER_HOURS), gala);

/** Once the gala has started, a reopened order gets the full term, so that the books can be put right afterwards. */
export function deadlinesOnReopening(reopenedAt: string, gala: Scheduled): Deadlines {
  if (new Date(reopenedAt) < new Date(gala.startsAt)) return deadlinesFor(reopenedAt, gala);
  const due = addHours(reopenedAt, DUE_AFTER_HOURS);
  return { dueAt: due.toISOString(), expiresAt: new Date(expiryAfter(due, gala)).toISOString() };
}

export const CONFIRM_HOURS = 24;

/** Until when an order can be confirmed. A link that is mailed again lasts no longer, and the shop closes at the start. */
export const confirmBy = (placedAt: string, gala: Scheduled): string =>
  sooner(addHours(placedAt, CONFIRM_HOURS), new Date(gala.startsAt));

/** In the last two bank days before the gala, an ordinary transfer may arrive too late. */
export const needsInstantTransfer = ({ startsAt, timeZone }: Scheduled, now: Date): boolean =>
  now >= startOfDay(addBankDays(new TZDate(new Date(startsAt), timeZone), -2));
