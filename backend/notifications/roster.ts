import { links } from '@csm/contract/rules/links';
import { sql } from 'kysely';

import type { Context } from '../context';
import { nameOf } from '../database/full-name';
import { fightersAndManagers, type Recipient } from './recipients';
import { notify } from './notify';

const aboutJoining =
  (kind: 'joinRequested' | 'joinConfirmed') =>
  async (tx: Context, gymId: string, fighterId: string): Promise<void> => {
    const asked = kind === 'joinRequested';
    const { rows } = await sql<Recipient & { fighter: string; gym: string }>`
      select recipient.user_id, ${nameOf('joiner')} as fighter, gyms.name as gym
      from fighters joiner, gyms,
        lateral ${asked ? fightersAndManagers('null', 'gyms.id') : fightersAndManagers('joiner.id', 'null')} recipient
      where joiner.id = ${fighterId} and gyms.id = ${gymId}`.execute(tx.db);
    const link = asked ? links.roster(gymId, 'pending') : links.fighterProfile();
    await notify(
      tx,
      'fighter_joined',
      rows.map(({ userId, fighter, gym }) => ({ userId, message: { kind, fighter, gym }, link })),
    );
  };

export const notifyJoinRequested = aboutJoining('joinRequested');
export const notifyJoinConfirmed = aboutJoining('joinConfirmed');
