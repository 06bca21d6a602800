import { lastFinishedStart } from '@csm/contract/rules/gala-phase';
import { sql, type AliasedRawBuilder } from 'kysely';

import type { Context } from '../../context';

/** To join and sort by `galas.place`: the next gala first, and after the coming ones the finished, latest first. */
export const galaOrder = ({ clock }: Context): AliasedRawBuilder<{ id: string; place: number }, 'galas'> =>
  sql<{ id: string; place: number }>`(
    select id, case when starts_at > ${lastFinishedStart(clock.now())} then date_part('epoch', starts_at)
                    else 1e12 - date_part('epoch', starts_at) end::bigint as place
    from events)`.as('galas');
