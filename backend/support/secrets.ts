import { hash, randomBytes, randomInt } from 'node:crypto';

/** 192 random bits, safe in a link. */
export const newSecret = (): string => randomBytes(24).toString('base64url');

/** The stored form of a secret. A fast hash is enough, because a secret cannot be guessed. */
export const digestOf = (secret: string): string => hash('sha256', secret, 'base64url');

export const UNMISTAKABLE = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** A code to read out or type, without the letters and digits that look alike. */
export const newShortCode = (length: number): string =>
  Array.from({ length }, () => UNMISTAKABLE[randomInt(UNMISTAKABLE.length)]).join('');
