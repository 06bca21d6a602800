import type { RegistrationState } from '../schemas/codes';

/** Every change that a registration can go through. Anything else is refused. */
export const registrationMoves = {
  reenter: { from: ['withdrawn', 'cancelled'], to: 'entered' },
  withdraw: { from: ['entered', 'matched'], to: 'withdrawn' },
  restore: { from: ['withdrawn'], to: 'entered' },
  pair: { from: ['entered'], to: 'matched' },
  confirm: { from: ['matched'], to: 'confirmed' },
  cancel: { from: ['entered', 'withdrawn', 'matched', 'confirmed'], to: 'cancelled' },
} as const satisfies Record<string, { from: readonly RegistrationState[]; to: RegistrationState }>;

export type RegistrationMove = keyof typeof registrationMoves;

export const mayMove = (state: RegistrationState, move: RegistrationMove): boolean =>
  registrationMoves[move].from.some((from) => from === state);

/** The states in which a fighter is on the board. */
export const openStates = ['entered', 'matched', 'confirmed'] as const;

export const isOpen = (state: RegistrationState): boolean => openStates.some((open) => open === state);
