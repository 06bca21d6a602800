import type { Language } from '@csm/contract/schemas/codes';

/** In the reader's alphabet, whatever the database's collation is. Those without a name come last. */
export function byName(
  language: Language,
): (a: { name: string | null }, b: { name: string | null }) => number {
  const { compare } = new Intl.Collator(language);
  return (a, b) => Number(!a.name) - Number(!b.name) || compare(a.name ?? '', b.name ?? '');
}
