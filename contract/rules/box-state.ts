import type { BoxesSnapshot, Stock } from '../schemas/boxes';

/** `allHeld` is not yet sold out: the seats of unpaid orders may come back. */
export type Availability = 'available' | 'nearlySoldOut' | 'allHeld' | 'soldOut';

export function availabilityOf({
  capacity,
  held,
  remaining,
}: Pick<Stock, 'capacity' | 'held' | 'remaining'>): Availability {
  if (remaining === 0) return held > 0 ? 'allHeld' : 'soldOut';
  return remaining * 10 <= capacity ? 'nearlySoldOut' : 'available';
}

/** No answer is under way for this long, so a lower version that was read this much later is no late arrival. */
const RESTORED_AFTER_MS = 5 * 60_000;

/** Which of two snapshots to show. The version only goes down when the server was restored from a backup. */
export function newerOf<Snapshot extends Pick<BoxesSnapshot, 'version' | 'readAt'>>(
  shown: Snapshot | undefined,
  arrived: Snapshot,
): Snapshot {
  if (!shown || arrived.version > shown.version) return arrived;
  const laterMs = Date.parse(arrived.readAt) - Date.parse(shown.readAt);
  return laterMs > (arrived.version === shown.version ? 0 : RESTORED_AFTER_MS) ? arrived : shown;
}
