export const languages = ['en', 'nl', 'de', 'fr', 'it'] as const;
export type Language = (typeof languages)[number];

export const roles = ['fighter', 'gym_manager', 'promoter', 'matchmaker'] as const;
export type Role = (typeof roles)[number];

/** A promoter needs no matchmaker role for their own board. */
export const BOARD_ROLES = ['matchmaker', 'promoter'] as const;

export const categories = ['kickboxing', 'muay_thai', 'mma', 'boxing', 'grappling'] as const;
export type Category = (typeof categories)[number];

export const fightClasses = ['youth', 'n', 'c', 'b', 'a'] as const;
export type FightClass = (typeof fightClasses)[number];

export const fightStyles = [...categories, 'karate', 'taekwondo', 'wrestling', 'other'] as const;
export type FightStyle = (typeof fightStyles)[number];

export const genders = ['m', 'f', 'x'] as const;
export type Gender = (typeof genders)[number];

export const expiryStates = ['valid', 'expiring', 'expired'] as const;
export type ExpiryState = (typeof expiryStates)[number];

export const medicalStatuses = ['valid', 'expired', 'missing'] as const;
export type MedicalStatus = (typeof medicalStatuses)[number];

export const blockReasons = ['no_passport', 'ban', 'licence', 'medical'] as const;
export type BlockReason = (typeof blockReasons)[number];

export const memberStates = ['pending', 'active', 'removed'] as const;
export type MemberState = (typeof memberStates)[number];

export const fightResults = ['win', 'loss', 'draw', 'nc'] as const;
export type FightResult = (typeof fightResults)[number];

export const galaStatuses = ['draft', 'published', 'cancelled', 'finished'] as const;
export type GalaStatus = (typeof galaStatuses)[number];

export const orderStatuses = [
  'pending',
  'paid',
  'failed',
  'cancelled',
  'refunded',
  'partially_refunded',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const registrationStates = ['entered', 'withdrawn', 'matched', 'confirmed', 'cancelled'] as const;
export type RegistrationState = (typeof registrationStates)[number];

export const matchStatuses = ['proposed', 'confirmed', 'cancelled'] as const;
export type MatchStatus = (typeof matchStatuses)[number];

export const subjects = [
  'new_match',
  'bout_cancelled',
  'registration_confirmed',
  'payment',
  'event_reminder',
  'fighter_joined',
  'suspension',
] as const;
export type Subject = (typeof subjects)[number];
