import type { LinkCodeCheck } from '@csm/contract/schemas/events';

import type { Context } from '../../context';

/** It names nobody, and a gala that is not public knows no code. */
export async function checkLinkCode({ db }: Context, eventId: string, code: string): Promise<LinkCodeCheck> {
  const entry = await db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'registrations.eventId')
    .select('registrations.id')
    .where('eventId', '=', eventId)
    .where('linkCode', '=', code)
    .where('events.status', '=', 'published')
    .executeTakeFirst();
  return { known: entry !== undefined };
}
