import { lastFinishedStart } from '@csm/contract/rules/gala-phase';
import { links } from '@csm/contract/rules/links';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../context';
import { accountsWith } from '../policies/members';
import { notify } from './notify';

/** Seats that come free and are held again at once are no news. */
const QUIET_HOURS = 24;

interface HeldOutType {
  userId: string;
  eventId: string;
  gala: string;
  type: string;
  seats: number;
}

/**
 * Tells promoters and their managers of each ticket type that has no seat left while unpaid orders hold some. As a
 * sweep it costs the order path nothing, and it also sees a box-office sale or a lowered capacity.
 */
export const warnOfHeldSeats = (ctx: Context): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const now = tx.clock.now();
    const { rows } = await sql<HeldOutType>`
      with held_out as (
        select type.id, events.promoter_id, type.event_id, events.name as gala, type.name as type, type.held as seats
        from events
        join ticket_types type on type.event_id = events.id
        where events.status = 'published' and events.starts_at > ${lastFinishedStart(now)}
          and type.held > 0 and type.sold + type.held >= type.capacity
      ), over as (
        delete from held_seat_warnings
        where sent_at < ${subHours(now, QUIET_HOURS)} and ticket_type_id not in (select id from held_out)
      ), warned as (
        insert into held_seat_warnings select id, ${now} from held_out order by id
        on conflict do nothing returning ticket_type_id as id
      )
      select user_id, event_id, gala, type, seats
      from held_out join warned using (id),
           lateral ${accountsWith('orders.manage', sql.ref('heldOut.promoterId'))} team`.execute(tx.db);
    await notify(
      tx,
      'payment',
      rows.map(({ userId, eventId, ...facts }) => ({
        userId,
        message: { kind: 'lastSeatsHeld', ...facts },
        link: links.holds(eventId),
      })),
    );
  });
