import { forbidden } from '../support/refusal';
import type { Actor } from './actor';

export function mustBeVerified(actor: Actor): void {
  if (!actor.emailVerified) throw forbidden('unverified');
}
