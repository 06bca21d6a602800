import { links } from '@csm/contract/rules/links';
import type { Channel } from '@csm/contract/schemas/notifications';
import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../context';
import { accountsWith } from '../policies/members';
import { notify, type Notice } from './notify';

const PAUSE_SECONDS: Record<Channel, number> = { push: 60, email: 15 * 60 };

interface GalaTally {
  eventId: string;
  gala: string;
  currency: string;
  count: number;
  cents: number;
}

interface Summary {
  userId: string;
  channel: Channel;
  galas: [GalaTally, ...GalaTally[]];
}

/** The rows of `payment_tallies` whose promoter is not in a pause, for use after `from`. */
export const dueTallies = (now: Date): RawBuilder<unknown> => sql`
  payment_tallies tally where not exists (
    select from payment_pauses pause
    where pause.user_id = tally.user_id and pause.channel = tally.channel and pause.ends_at > ${now})`;

function noticeFor({ userId, channel, galas }: Summary): Notice {
  const [{ eventId, ...only }] = galas;
  if (galas.length === 1)
    return { userId, onlyBy: channel, message: { kind: 'sales', ...only }, link: links.boxes(eventId) };
  // No amount, because the galas may sell in different currencies.
  const count = galas.reduce((sum, gala) => sum + gala.count, 0);
  return {
    userId,
    onlyBy: channel,
    message: { kind: 'salesAtGalas', count, galas: galas.length },
    link: links.galas(),
  };
}

/**
 * Turns what is due into one summary per promoter and channel, which their managers get too. It passes over a tally
 * that a sale is raising.
 */
export async function foldPayments(tx: Context): Promise<void> {
  const now = tx.clock.now();
  const { rows } = await sql<Summary>`
    with taken as (
      delete from payment_tallies
      where (event_id, channel) in (select event_id, channel from ${dueTallies(now)} for update skip locked)
      returning *
    ), paused as (
      insert into payment_pauses (user_id, channel, ends_at)
      select distinct user_id, channel,
             ${now}::timestamptz + make_interval(secs => (${JSON.stringify(PAUSE_SECONDS)}::jsonb ->> channel)::int)
      from taken
      on conflict (user_id, channel) do update set ends_at = excluded.ends_at
    )
    select team.user_id, channel, json_agg(json_build_object(
      'event_id', event_id, 'gala', name, 'currency', currency, 'count', orders, 'cents', cents)) as galas
    from taken join events on events.id = taken.event_id,
         lateral ${accountsWith('reports.read', sql.ref('events.promoterId'))} team
    group by team.user_id, channel`.execute(tx.db);
  await notify(tx, 'payment', rows.map(noticeFor));
}
