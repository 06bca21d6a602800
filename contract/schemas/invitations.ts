import { z } from 'zod';

import { emailAddress, id, idParams, instant, shownAddress, someSwitchesOf } from './common';

/** A manager is invited to a gym, and a matchmaker to a gala. */
const invitedRoles = ['gym_manager', 'matchmaker'] as const;
export type InvitedRole = (typeof invitedRoles)[number];

/** A gym with its managers, or a gala with its matchmakers. */
export interface Team {
  role: InvitedRole;
  placeId: string;
}

export const invitationInput = z.object({ email: emailAddress });

export const membershipParams = idParams.extend({ membershipId: id });

/** One person's place among a gym's managers or a gala's matchmakers. */
export const membership = z.object({
  id,
  userId: id.nullable(),
  inviteEmail: shownAddress,
  displayName: z.string().nullable(),
  state: z.enum(['invited', 'accepted', 'revoked']),
  createdAt: instant,
});
export type Membership = z.infer<typeof membership>;

export const invitation = z.object({
  role: z.enum(invitedRoles),
  /** Of the gym or the gala, as is the name. */
  placeId: id,
  placeName: z.string(),
  inviteEmail: shownAddress,
  /** By the caller. To any other account, an accepted invitation is a dead link. */
  accepted: z.boolean(),
});
export type Invitation = z.infer<typeof invitation>;

export const managerEmailPrefs = z.object({ newGala: z.boolean(), fightersWanted: z.boolean() });
export type ManagerEmailPrefs = z.infer<typeof managerEmailPrefs>;

export const managerEmailChanges = someSwitchesOf(managerEmailPrefs);
