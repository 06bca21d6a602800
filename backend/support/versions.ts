import type { Seen } from '@csm/contract/schemas/common';

import { conflict } from './refusal';

/**
 * Refuses a write whose sender saw another version of the record. Pass the row as it is under its lock. A record that
 * does not exist yet has version 0.
 */
export function mustBeAsSeen(current: { version: number } | undefined, { version }: Seen): void {
  if (version !== undefined && version !== (current?.version ?? 0)) throw conflict('saved_meanwhile');
}
