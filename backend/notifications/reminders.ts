import { links } from '@csm/contract/rules/links';
import { dayAtVenue } from '@csm/contract/rules/venue-time';
import type { ComingReminder } from '@csm/contract/schemas/notifications';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../context';
import type { GalaRow } from '../database/tables/galas';
import type { Message } from '../database/tables/messages';
import type { Actor } from '../policies/actor';
import { notify } from './notify';
import { prefFor } from './pref-for';
import { renderMessage } from './render';

const HOURS_AHEAD = 24;
const BATCH = 1000;
/** iOS keeps 64 scheduled notifications of an app. */
const ON_DEVICE = 50;

/** Someone with several parts in a gala is reminded once, and sent to the first of these. */
const openers = [
  (matchId: string) => links.bout(matchId, 'fighter'),
  links.entries,
  links.boxes,
  links.order,
] as const;

interface Attendee {
  userId: string;
  part: 0 | 1 | 2 | 3;
  target: string;
}

const holdsTickets = sql`orders.status in ('paid', 'partially_refunded')
  and (not jsonb_path_exists(orders.lines, '$[*] ? (@.voided > 0)')
    or exists (select from tickets where order_id = orders.id and not void))`;

const attendees = sql`(
  select entry.event_id, fighters.user_id, 0 as part, entry.match_id as target
  from registrations entry join fighters on fighters.id = entry.fighter_id
  where entry.state = 'confirmed' and fighters.user_id is not null
  union all
  select entry.event_id, manager.user_id, 1, entry.event_id
  from registrations entry join memberships manager using (gym_id)
  where entry.state = 'confirmed' and manager.state = 'accepted'
  union all
  select events.id, promoters.user_id, 2, events.id
  from events join promoters on promoters.id = events.promoter_id where promoters.user_id is not null
  union all
  select event_id, user_id, 3, id from orders where user_id is not null and ${holdsTickets}
  union all
  select event_id, users.id, 3, orders.id from orders join users on users.email = orders.buyer_email
  where orders.user_id is null and users.email_verified and ${holdsTickets}
) attendee`;

const linkFor = ({ part, target }: Attendee): string => openers[part](target);

const reminderOf = ({ id, name, startsAt, timeZone, venueName, city }: GalaRow): Message => ({
  kind: 'reminder',
  eventId: id,
  gala: name,
  startsAt,
  timeZone,
  venue: `${venueName}, ${city}`,
});

/** Only those whose row in `reminded` this call adds are told, however many processes try. */
const remind = (ctx: Context, gala: GalaRow, galaDay: string, people: Attendee[]): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    // A long round must not go on reminding people of a gala that was cancelled or moved since it began.
    const { rows } = await sql<{ userId: string }>`
      insert into reminded (event_id, gala_day, user_id)
      select ${gala.id}, ${galaDay}, unnest(${people.map((person) => person.userId)}::uuid[])
      from events where id = ${gala.id} and status = 'published' and starts_at = ${gala.startsAt}
      on conflict do nothing returning user_id`.execute(tx.db);
    const first = new Set(rows.map((row) => row.userId));
    const message = reminderOf(gala);
    await notify(
      tx,
      'event_reminder',
      people
        .filter((person) => first.has(person.userId))
        .map((person) => ({ userId: person.userId, message, link: linkFor(person) })),
    );
  });

/** Reads who is due from the galas as they stand, so a new date, a late ticket or a restart needs no bookkeeping. */
export async function sendReminders(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  // All batches of one round carry the same moment.
  const round = { ...ctx, clock: { now: () => now } };
  const galas = await ctx.db
    .selectFrom('events')
    .selectAll()
    .where('status', '=', 'published')
    .where('startsAt', '>', now.toISOString())
    .where('startsAt', '<=', addHours(now, HOURS_AHEAD).toISOString())
    .execute();
  for (const gala of galas) {
    const galaDay = dayAtVenue(gala.startsAt, gala.timeZone);
    // Sorted by user, so that two processes take their rows in the same order.
    const { rows } = await sql<Attendee>`
      select distinct on (user_id) user_id, part, target from ${attendees}
      where event_id = ${gala.id} and user_id not in (
        select user_id from reminded where event_id = ${gala.id} and gala_day = ${galaDay})
      order by user_id, part, target`.execute(ctx.db);
    for (let from = 0; from < rows.length; from += BATCH) {
      await remind(round, gala, galaDay, rows.slice(from, from + BATCH));
    }
  }
}

/** The nearest reminders that are still to come, for a phone to schedule. */
export async function comingReminders(ctx: Context, actor: Actor): Promise<ComingReminder[]> {
  if (!(await prefFor(ctx, actor.id, 'event_reminder')).push) return [];
  const { rows } = await sql<GalaRow & Attendee & { remindedFor: string[] }>`
    select distinct on (starts_at, events.id) events.*, part, target,
      array(select gala_day::text from reminded where event_id = events.id and user_id = ${actor.id}) as reminded_for
    from ${attendees} join events on events.id = attendee.event_id
    where attendee.user_id = ${actor.id} and status = 'published'
      and starts_at > ${addHours(ctx.clock.now(), HOURS_AHEAD)}
    order by starts_at, events.id, part, target limit ${ON_DEVICE}`.execute(ctx.db);
  const coming = rows.filter((row) => !row.remindedFor.includes(dayAtVenue(row.startsAt, row.timeZone)));
  return coming.map((row) => ({
    ...(renderMessage('event_reminder', reminderOf(row), actor.language) as Omit<
      ComingReminder,
      'link' | 'at'
    >),
    link: linkFor(row),
    at: addHours(row.startsAt, -HOURS_AHEAD).toISOString(),
  }));
}
