import type { Role } from '../schemas/codes';

export const teamRoles = ['manager', 'cashier'] as const;
export const invitedRoles = ['gym_manager', 'matchmaker', ...teamRoles] as const;
export type InvitedRole = (typeof invitedRoles)[number];

/** What someone is to a promoter. The owner is the account that the promoter's profile belongs to. */
export const promoterRoles = ['owner', ...teamRoles] as const;
export type PromoterRole = (typeof promoterRoles)[number];

export type MemberRole = InvitedRole | PromoterRole;

/** Where each kind of member belongs, and the account role that opens their screens. */
export const memberKinds = {
  gym_manager: { place: 'gym', accountRole: 'gym_manager' },
  matchmaker: { place: 'gala', accountRole: 'matchmaker' },
  manager: { place: 'promoter', accountRole: 'promoter' },
  cashier: { place: 'promoter', accountRole: 'promoter' },
} as const satisfies Record<InvitedRole, { place: string; accountRole: Role }>;
export type Place = (typeof memberKinds)[InvitedRole]['place'];

/** Who may do what. An endpoint names one of these, and a policy looks for such a member at the record's place. */
const permissions = {
  'gym.manage': ['gym_manager'],
  'board.manage': ['owner', 'manager', 'matchmaker'],
  /** Sell for cash or card, look an order up, and take payment for it. */
  'till.use': ['owner', 'manager', 'cashier'],
  'door.scan': ['owner', 'manager', 'cashier'],
  'door.manage': ['owner', 'manager'],
  'galas.manage': ['owner', 'manager'],
  /** Also complimentary tickets, transfers, bank statements and commission. */
  'orders.manage': ['owner', 'manager'],
  'reports.read': ['owner', 'manager'],
  'profile.edit': ['owner', 'manager'],
  'iban.change': ['owner'],
  'team.manage': ['owner'],
  /** It cannot be undone, and is the only way to take a gala away. */
  'galas.cancel': ['owner'],
} as const satisfies Record<string, readonly MemberRole[]>;
export type Permission = keyof typeof permissions;

/** What names no permission is left to those who own the place. */
export const rolesWith = (permission: Permission | undefined): readonly MemberRole[] =>
  permission ? permissions[permission] : ['owner', 'gym_manager'];

export const may = (role: MemberRole, permission: Permission | undefined): boolean =>
  rolesWith(permission).includes(role);

/** Names the promoter that a call is for when it names no record of one. */
export const PROMOTER_HEADER = 'promoter-id';
