import { lastFinishedStart } from '@csm/contract/rules/gala-phase';
import { sql } from 'kysely';

import { inTransaction, type Context } from '../../context';
import { queueMail } from '../../mail/queue-mail';
import { hitRateLimits } from '../rate-limits/rate-limit';
import { galasOf, readEntrants, withIds } from './read-entrants';

/**
 * Mails the promoter once when a paired fighter is blocked, and again only if they were cleared in between. Call it
 * with the fighters whose papers changed; without them it looks at everyone, for what the calendar changed.
 */
export const flagBlockedFighters = (ctx: Context, fighterIds?: string[]): Promise<void> =>
  inTransaction(ctx, async (tx) => {
    const paired = await tx.db
      .selectFrom('registrations')
      .innerJoin('events', 'events.id', 'registrations.eventId')
      .select(['registrations.id', 'eventId'])
      .where('matchId', 'is not', null)
      .where('events.status', '=', 'published')
      .where('startsAt', '>', lastFinishedStart(tx.clock.now()))
      .$if(fighterIds !== undefined, (query) =>
        query.where('fighterId', '=', sql<string>`any(${fighterIds})`),
      )
      .execute();
    if (paired.length === 0) return;
    const entrants = await readEntrants(tx, await galasOf(tx, paired), withIds(paired.map(({ id }) => id)));
    const idsOf = (eligible: boolean): string[] =>
      entrants.filter((entrant) => entrant.eligible === eligible).map(({ id }) => id);

    await tx.db
      .deleteFrom('blockedNotices')
      .where('registrationId', '=', sql<string>`any(${idsOf(true)})`)
      .execute();
    const news = await tx.db
      .insertInto('blockedNotices')
      .columns(['matchId', 'registrationId'])
      .expression(
        tx.db
          .selectFrom('registrations')
          .select(['matchId', 'id'])
          .where(withIds(idsOf(false)))
          .where('matchId', 'is not', null)
          .orderBy('id'),
      )
      .onConflict((told) => told.doNothing())
      .returning(['matchId', 'registrationId'])
      .execute();
    // A fighter can block and clear themselves at will, by changing their licence number.
    const waits = await hitRateLimits(
      tx,
      news.map(({ registrationId }) => ({ key: `blocked ${registrationId}`, limit: 3, perSeconds: 86_400 })),
    );
    await queueMail(
      tx,
      'fighterBlocked',
      news.filter((_, index) => waits[index] === 0),
    );
  });
