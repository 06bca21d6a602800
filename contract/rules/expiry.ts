import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { ExpiryState } from '../schemas/codes';

const LICENCE_WARNING_DAYS = 30;
const CERTIFICATION_WARNING_DAYS = 60;

/** The day by which papers are judged where no venue gives a time zone. */
export const dayInUtc = (moment: Date): string => moment.toISOString().slice(0, 10);

/** Zero on the last day, which still counts. */
export const daysLeft = (lastDay: string, today: string): number =>
  differenceInCalendarDays(parseISO(lastDay), parseISO(today));

const stateWarningAt =
  (warningDays: number) =>
  (lastDay: string, today: string): ExpiryState => {
    const left = daysLeft(lastDay, today);
    return left < 0 ? 'expired' : left <= warningDays ? 'expiring' : 'valid';
  };

export const licenceStateOn = stateWarningAt(LICENCE_WARNING_DAYS);
export const certificationStateOn = stateWarningAt(CERTIFICATION_WARNING_DAYS);
