import type { Language } from '../schemas/codes';

/** Disk space, such as "480 MB" or "12.3 GB". */
export function formatBytes(bytes: number, language: Language): string {
  const [amount, prefix, digits] = bytes < 1e9 ? [bytes / 1e6, 'M', 0] : [bytes / 1e9, 'G', 1];
  const number = new Intl.NumberFormat(language, { maximumFractionDigits: digits }).format(amount);
  return `${number}\u00a0${prefix}${language === 'fr' ? 'o' : 'B'}`;
}
