import { z } from 'zod';

import { takings } from './boxes';
import { day, id } from './common';
import { eventFacts } from './events';

export const galaReport = takings.extend({
  event: eventFacts,
  currency: z.string(),
  grossCents: z.int(),
  refundedCents: z.int(),
  commissionPercent: z.number(),
  commissionCents: z.int(),
  /** Every day at the venue from the first sale to today, or to the gala if that has been. */
  daily: z.array(takings.extend({ date: day })),
  /** Highest revenue first, as are the gyms. A fighter who deleted their account has no id or name. */
  fighters: z.array(takings.extend({ fighterId: id.nullable(), name: z.string().nullable() })),
  gyms: z.array(takings.extend({ gymId: id, name: z.string(), commissionCents: z.int() })),
});
export type GalaReport = z.infer<typeof galaReport>;

export const gymCommission = takings.extend({
  eventId: id,
  event: eventFacts,
  currency: z.string(),
  commissionPercent: z.number(),
  commissionCents: z.int(),
});
export type GymCommission = z.infer<typeof gymCommission>;
