import { links } from '@csm/contract/rules/links';
import type { Subject } from '@csm/contract/schemas/codes';
import { sql } from 'kysely';

import type { Context } from '../context';
import { nameOf } from '../database/full-name';
import type { BoutKind, GalaFacts } from '../database/tables/messages';
import { fightersAndManagers, type Recipient } from './recipients';
import { notify } from './notify';

interface BoutRecipient extends Recipient, GalaFacts {
  matchId: string;
  galaOff: boolean;
  red: string | null;
  blue: string | null;
}

const aboutBouts =
  (subject: Subject, kind: BoutKind) =>
  async (tx: Context, matchIds: string[]): Promise<void> => {
    if (matchIds.length === 0) return;
    const { rows } = await sql<BoutRecipient>`
      select recipient.*, matches.id as match_id, events.name as gala, events.starts_at, events.time_zone,
             events.status = 'cancelled' as gala_off, ${nameOf('red')} as red, ${nameOf('blue')} as blue
      from matches
      join events on events.id = matches.event_id
      join registrations red_entry on red_entry.id = matches.red_reg_id
      join registrations blue_entry on blue_entry.id = matches.blue_reg_id
      left join fighters red on red.id = red_entry.fighter_id
      left join fighters blue on blue.id = blue_entry.fighter_id
      cross join lateral ${fightersAndManagers('red.id, blue.id', 'red_entry.gym_id, blue_entry.gym_id')} recipient
      where matches.id = any(${matchIds})
      order by matches.created_at`.execute(tx.db);
    await notify(
      tx,
      subject,
      rows.map(({ userId, role, matchId, galaOff, ...facts }) => ({
        userId,
        message: { kind: galaOff ? 'galaCancelled' : kind, ...facts },
        link: links.bout(matchId, role),
      })),
    );
  };

export const notifyBoutsProposed = aboutBouts('new_match', 'boutProposed');
export const notifyBoutsConfirmed = aboutBouts('registration_confirmed', 'boutConfirmed');

/** When the whole gala is off, set its status first: the message then says so. */
export const notifyBoutsCancelled = aboutBouts('bout_cancelled', 'boutCancelled');
