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

/** A code that people type, in which case, spaces and hyphens do not matter. */
export const foldCode = (typed: string): string =>
  typed.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();

/** A licence number without what spreadsheets add to a number or drop from it: `.0`, points and leading zeros. */
export const licenceKey = (typed: string): string =>
  foldCode(typed)
    .replace(/^(\d+)[.,]0$/, '$1')
    .replace(/\./g, '')
    .replace(/^0+(?=\d)/, '');
