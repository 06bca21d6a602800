import { timingSafeEqual } from 'node:crypto';

import type { Language, Subject } from '@csm/contract/schemas/codes';
import type { UnsubscribeParams } from '@csm/contract/schemas/notifications';

import type { Context } from '../../context';
import { notFound } from '../../support/refusal';
import { signerOf } from '../signer';
import { savePref } from './prefs';

async function signatureFor(ctx: Context, userId: string, subject: Subject): Promise<string> {
  return (await signerOf(ctx))(`unsubscribe ${userId} ${subject}`).toString('base64url');
}

/** A mail provider posts to it (RFC 8058), so the signature is in the path and not after a `#`. */
export const unsubscribePath = async (ctx: Context, userId: string, subject: Subject): Promise<string> =>
  `/api/unsubscribe/${userId}/${subject}/${await signatureFor(ctx, userId, subject)}`;

/** The language of the account that this link was mailed to. */
export async function checkUnsubscribeLink(ctx: Context, link: UnsubscribeParams): Promise<Language> {
  const signature = await signatureFor(ctx, link.userId, link.subject);
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(link.signature))) throw notFound();
  const account = ctx.db.selectFrom('users').select('language').where('id', '=', link.userId);
  return (await account.executeTakeFirstOrThrow(notFound)).language;
}

export async function unsubscribe(ctx: Context, link: UnsubscribeParams): Promise<Language> {
  const language = await checkUnsubscribeLink(ctx, link);
  await savePref(ctx, link.userId, link.subject, { email: false });
  return language;
}
