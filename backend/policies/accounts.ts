import type { Actor } from '../services/accounts/actor';
import { forbidden } from '../support/refusal';

export function mustBeVerified(actor: Actor): void {
  if (!actor.emailVerified) throw forbidden('unverified');
}
