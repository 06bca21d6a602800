import { commissionOn } from '@csm/contract/rules/commission';
import { links } from '@csm/contract/rules/links';
import { formatMoney } from '@csm/contract/rules/money';
import { sumOf } from '@csm/contract/rules/split';
import type { GalaUpdate } from '@csm/contract/schemas/galas';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import { notify } from '../../notifications/notify';
import { fightersAndManagers } from '../../notifications/recipients';
import { conflict } from '../../support/refusal';

/**
 * A gala has one rate, so a lower one also cuts what gyms have earned so far. Their managers are told, unless the
 * sender wants to be asked first. Call it under the gala's lock.
 */
export async function tellGymsOfLowerRate(
  tx: Context,
  { id, currency, commissionPercent: oldPercent }: GalaRow,
  { name: gala, commissionPercent: percent, keepEarnedCommission }: GalaUpdate,
): Promise<void> {
  if (percent >= oldPercent) return;
  const { rows } = await sql<{ gym: string; revenueCents: number; managerIds: string[] }>`
    select gyms.name as gym, sum(revenue_cents) as revenue_cents,
      to_json(array(select user_id from ${fightersAndManagers('null', 'gyms.id')} manager)) as manager_ids
    from sales_by_link join gyms on gyms.id = gym_id
    where event_id = ${id} group by gyms.id`.execute(tx.db);
  const earners = rows
    .map((row) => ({
      ...row,
      earnedCents: commissionOn(row.revenueCents, oldPercent),
      cents: commissionOn(row.revenueCents, percent),
    }))
    .filter(({ earnedCents }) => earnedCents > 0);

  if (earners.length > 0 && keepEarnedCommission) {
    throw conflict('commission_falls', {
      values: (language) => ({
        before: formatMoney(sumOf(earners, 'earnedCents'), currency, language),
        after: formatMoney(sumOf(earners, 'cents'), currency, language),
      }),
    });
  }
  await notify(
    tx,
    'payment',
    earners.flatMap(({ gym, cents, managerIds }) =>
      managerIds.map((userId) => ({
        userId,
        message: { kind: 'commissionLowered' as const, gala, gym, percent, cents, currency },
        link: links.commission(),
      })),
    ),
  );
}
