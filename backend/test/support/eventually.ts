import { setTimeout as sleep } from 'node:timers/promises';

/** The first truthy answer of `look`. The limit is generous, because the machine may be busy. */
export async function eventually<T>(
  what: string,
  look: () => T | Promise<T>,
  limitMs = 45_000,
): Promise<NonNullable<T>> {
  const deadline = Date.now() + limitMs;
  while (Date.now() < deadline) {
    const found = await look();
    if (found) return found;
    await sleep(50);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
