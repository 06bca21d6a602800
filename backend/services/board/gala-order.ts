import { RUNNING_HOURS } from '@csm/contract/rules/gala-phase';
import { subHours } from 'date-fns/subHours';
import { sql, type AliasedRawBuilder } from 'kysely';

import type { Context } from '../../context';

/** To join and sort by `galas.place`: the next gala first, and after the coming ones the finished, latest first. */
export const galaOrder = ({ clock }: Context): AliasedRawBuilder<{ id: string; place: number }, 'galas'> =>
  sql<{ id: string; place: number }>`(
    select id, case when starts_at > ${subHours(clock.now(), RUNNING_HOURS)} then date_part('epoch', starts_at)
                    else 1e12 - date_part('epoch', starts_at) end::bigint as place
    from events)`.as('galas');
