import { z } from 'zod';

import { languages, roles } from './codes';
import { emailAddress, id, instant, optionalLine, shownAddress } from './common';

export const account = z.object({
  id,
  email: shownAddress,
  displayName: z.string(),
  language: z.enum(languages),
  roles: z.array(z.enum(roles)),
  mainRole: z.enum(roles).nullable(),
  emailVerified: z.boolean(),
  /** A new address that has not been confirmed yet. */
  pendingEmail: shownAddress.nullable(),
  operator: z.boolean(),
  createdAt: instant,
});
export type Account = z.infer<typeof account>;

/** The web app says so, and gets its refresh token as a cookie in place of a field. */
const client = z.literal('web').optional();

const typedPassword = z.string().normalize('NFC').min(1).max(1024);
export const newPassword = z.string().normalize('NFC').min(10).max(128);

export const signUpInput = z.object({
  email: emailAddress,
  password: newPassword,
  displayName: optionalLine(80).optional(),
  language: z.enum(languages).optional(),
  role: z.enum(roles).optional(),
  client,
});
export type SignUpInput = z.infer<typeof signUpInput>;

export const loginInput = z.object({ email: emailAddress, password: typedPassword, client });
export type LoginInput = z.infer<typeof loginInput>;

export const refreshInput = z.object({ refreshToken: z.string().max(200).optional(), client });

/** The codes with which a refresh is refused after someone ended the sign-in on purpose. */
export const revocations = ['signed_out', 'password_changed', 'account_deleted'] as const;
export type Revocation = (typeof revocations)[number];

export const tokenPair = z.object({ accessToken: z.string(), refreshToken: z.string().optional() });
export type TokenPair = z.infer<typeof tokenPair>;

export const signedIn = tokenPair.extend({ user: account });
export type SignedIn = z.infer<typeof signedIn>;

export const mailedToken = z.object({ token: z.string().trim().min(1).max(200) });

/** Why a link stopped working before its time. */
export const linkEndings = ['used', 'replaced', 'cancelled', 'password_changed'] as const;
export type LinkEnding = (typeof linkEndings)[number];

export const mailedLink = z.object({
  state: z.enum(['valid', 'expired', 'unknown', ...linkEndings]),
  /** Where it was sent. */
  email: shownAddress.nullable(),
  /** Of a valid link: a change of address is waiting, which a new password would cancel. */
  changingEmail: z.boolean(),
});
export type MailedLink = z.infer<typeof mailedLink>;

export const resetRequest = z.object({ email: emailAddress });

export const resetInput = mailedToken.extend({ password: newPassword, client });
export type ResetInput = z.infer<typeof resetInput>;

export const currentPassword = z.object({ password: typedPassword });

export const passwordChange = currentPassword.extend({ newPassword });
export type PasswordChange = z.infer<typeof passwordChange>;

export const emailChange = currentPassword.extend({ email: emailAddress });
export type EmailChange = z.infer<typeof emailChange>;

/** Names the new address that the sender saw waiting. */
export const emailChangeCancel = emailChange.pick({ email: true });

export const device = z.object({
  id,
  /** Such as `Firefox · Windows`; empty when the program did not say. */
  name: z.string(),
  current: z.boolean(),
  signedInAt: instant,
  lastSeenAt: instant,
});
export type Device = z.infer<typeof device>;

export const roleInput = z.object({ role: z.enum(roles) });

export const accountChanges = z.object({
  displayName: optionalLine(80).optional(),
  language: z.enum(languages).optional(),
  mainRole: z.enum(roles).optional(),
});
export type AccountChanges = z.infer<typeof accountChanges>;
