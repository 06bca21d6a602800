const WITHOUT_DECOMPOSITION: Record<string, string> = {
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Text as searches and name checks compare it: without case, accents, kind of apostrophe or extra spaces. */
export const fold = (text: string): string =>
  text
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[ıłøđßæœ]/g, (letter) => WITHOUT_DECOMPOSITION[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();

/** Pasted text with plain hyphens, and without the invisible marks that address books and web pages add. */
export const asTyped = (pasted: string): string =>
  pasted
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-');

/** A code that people type, in which case, spaces and hyphens do not matter. */
export const foldCode = (typed: string): string => asTyped(typed).replace(/[\s-]/g, '').toUpperCase();

/** A licence number without what spreadsheets add to a number or drop from it: `.00`, grouping and leading zeros. */
export const licenceKey = (typed: string): string =>
  foldCode(typed)
    .replace(/^(\d+(?:[.,]\d{3})*)[.,]00?$/, '$1')
    .replace(/\.|,(?=\d{3}\b)/g, '')
    .replace(/^0+(?=\d)/, '');

/** The licence that a profile names: its licence number, or without one its VA number. */
export const namedLicenceOf = (profile: { licenceNumber: string; vaNumber: string }): string =>
  licenceKey(profile.licenceNumber) || licenceKey(profile.vaNumber);
