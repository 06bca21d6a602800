import { createHmac } from 'node:crypto';

import type { Context } from '../context';

/** Gives a function that signs a text with this installation's key, the same in every process and after a restore. */
export async function signerOf({ db }: Context): Promise<(text: string) => Buffer> {
  const { linkKey } = await db.selectFrom('installation').select('linkKey').executeTakeFirstOrThrow();
  return (text) => createHmac('sha256', linkKey).update(text).digest();
}
