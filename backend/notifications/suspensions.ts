import { dayInUtc } from '@csm/contract/rules/expiry';
import { links } from '@csm/contract/rules/links';
import { sql } from 'kysely';

import type { Context } from '../context';
import { nameOf } from '../database/full-name';
import { fightersAndManagers, type Recipient } from './recipients';
import { notify, type Notice } from './notify';

interface BanRecipient extends Recipient {
  fighter: string;
  gymId: string;
  banned: boolean;
}

const noticeFor = ({ userId, role, fighter, gymId, banned }: BanRecipient): Notice =>
  role === 'fighter'
    ? { userId, message: { kind: banned ? 'ownBan' : 'ownBanLifted', fighter }, link: links.passport() }
    : {
        userId,
        message: { kind: banned ? 'banned' : 'banLifted', fighter },
        link: links.roster(gymId, 'active'),
      };

/** For licences whose bans were really added, changed or lifted, once they are written. The reason is never read. */
export async function notifyBansChanged(tx: Context, licenceNumbers: string[]): Promise<void> {
  if (licenceNumbers.length === 0) return;
  const today = dayInUtc(tx.clock.now());
  const { rows } = await sql<BanRecipient>`
    select recipient.*, ${nameOf('holder')} as fighter, member.gym_id,
           exists (select from bans where licence_number = holder.passport
                   and (ends_on is null or ends_on >= ${today})) as banned
    from fighters holder
    left join gym_members member on member.fighter_id = holder.id and member.state = 'active'
    cross join lateral ${fightersAndManagers('holder.id', 'member.gym_id')} recipient
    where holder.passport = any(${licenceNumbers})`.execute(tx.db);
  await notify(tx, 'suspension', rows.map(noticeFor));
}
