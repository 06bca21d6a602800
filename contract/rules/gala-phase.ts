import { addHours } from 'date-fns/addHours';

import type { GalaStatus } from '../schemas/codes';

interface Scheduled {
  startsAt: string;
}

/** From its start a gala is past for online sales, Cancel, Restore and Resend. */
export const isPast = (gala: Scheduled, now: Date): boolean => new Date(gala.startsAt) <= now;

const RUNNING_HOURS = 24;

/** The box office and the door work until this moment. */
export const finishesAt = (gala: Scheduled): Date => addHours(gala.startsAt, RUNNING_HOURS);

/** A gala that started at or before this moment is finished. */
export const lastFinishedStart = (now: Date): string => addHours(now, -RUNNING_HOURS).toISOString();

/** `finished` is never stored: a published gala becomes so by the clock alone. */
export const statusAt = (gala: Scheduled & { status: GalaStatus }, now: Date): GalaStatus =>
  gala.status === 'published' && finishesAt(gala) <= now ? 'finished' : gala.status;

export const isShopOpen = (
  gala: Scheduled & { status: GalaStatus; ticketsOnSale: boolean },
  now: Date,
): boolean => gala.status === 'published' && gala.ticketsOnSale && !isPast(gala, now);
