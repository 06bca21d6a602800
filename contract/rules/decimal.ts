/**
 * Reads a typed number with a decimal comma or point as a whole count of its smallest unit: `19,99` with two
 * digits is 1999. One mark before exactly three digits could also separate thousands, so it is not guessed.
 */
export function parseDecimal(typed: string, digits: number): number | 'ambiguous' | 'invalid' {
  const text = typed.normalize('NFKC').replace(/[\s'’]/g, '');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) return 'ambiguous';
  const [, whole, fraction = ''] =
    /^(\d*)(?:[.,](\d*))?$/.exec(text) ??
    /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/.exec(text) ??
    /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/.exec(text) ??
    [];
  const significant = fraction.replace(/0+$/, '');
  if (whole === undefined || !/\d/.test(text) || significant.length > digits) return 'invalid';
  const units = Number(whole.replace(/\D/g, '') + significant.padEnd(digits, '0'));
  return Number.isSafeInteger(units) ? units : 'invalid';
}
