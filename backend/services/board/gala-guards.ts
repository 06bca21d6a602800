import { isPast, statusAt } from '@csm/contract/rules/gala-phase';
import type { Category } from '@csm/contract/schemas/codes';

import type { Context } from '../../context';
import type { GalaRow } from '../../database/tables/galas';
import { notFound, conflict, invalid } from '../../support/refusal';
import { lockGala } from '../galas/stock';

/** The board works until the gala is finished, because cards still change on the night. */
export async function lockBoard(tx: Context, eventId: string): Promise<GalaRow> {
  const gala = await lockGala(tx, eventId);
  const status = statusAt(gala, tx.clock.now());
  if (status === 'cancelled') throw conflict('gala_cancelled');
  if (status === 'finished') throw conflict('gala_finished');
  return gala;
}

/** To a gym a draft does not exist. Its own board is told why with `ifDraft`. */
export async function lockForEntries(tx: Context, eventId: string, ifDraft = notFound): Promise<GalaRow> {
  const gala = await lockBoard(tx, eventId);
  if (gala.status === 'draft') throw ifDraft();
  if (isPast(gala, tx.clock.now())) throw conflict('entries_closed');
  return gala;
}

export function mustOffer(gala: GalaRow, category: Category): void {
  if (!gala.categories.includes(category)) throw invalid('category_not_offered', { field: 'category' });
}
