import { z } from 'zod';

import { invitedRoles, teamRoles, type Place } from '../rules/permissions';
import { emailAddress, id, idParams, instant, shownAddress, someSwitchesOf } from './common';

/** A gym with its managers, a gala with its matchmakers, or a promoter with their managers and cashiers. */
export interface Team {
  place: Place;
  placeId: string;
}

export const invitationInput = z.object({ email: emailAddress });

export const teamInvitationInput = invitationInput.extend({ role: z.enum(teamRoles) });
export type TeamInvitationInput = z.infer<typeof teamInvitationInput>;

export const membershipParams = idParams.extend({ membershipId: id });

/** One person's place in a team. */
export const membership = z.object({
  id,
  role: z.enum(invitedRoles),
  userId: id.nullable(),
  inviteEmail: shownAddress,
  displayName: z.string().nullable(),
  state: z.enum(['invited', 'accepted', 'revoked']),
  createdAt: instant,
});
export type Membership = z.infer<typeof membership>;

export const invitation = z.object({
  role: z.enum(invitedRoles),
  /** Of the gym, gala or promoter, as is the name. */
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
