import { getRandomValues } from 'expo-crypto';

/** A random UUID. A browser's own `randomUUID` is missing on plain http, where a demo may run. */
export function newUuid(): string {
  const digits = Array.from(getRandomValues(new Uint8Array(32)), (byte) => byte % 16);
  digits[12] = 4;
  digits[16] = 8 + ((digits[16] ?? 0) % 4);
  const hex = digits.map((digit) => digit.toString(16)).join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
