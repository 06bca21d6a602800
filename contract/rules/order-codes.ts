export const ORDER_NUMBER_LENGTH = 8;

/** 26 characters out of 31 hold 128 random bits. */
export const TICKET_CODE_LENGTH = 26;

/** How much of a ticket's code door staff type. */
export const SHORT_CODE_LENGTH = 10;

/** The ISO 11649 creditor reference for an order number. */
export function referenceOf(number: string): string {
  let rest = 0;
  for (const character of `${number}RF00`) {
    const value = parseInt(character, 36);
    rest = (rest * (value < 10 ? 10 : 100) + value) % 97;
  }
  return `RF${String(98 - rest).padStart(2, '0')}${number}`;
}

/** The order number in a code that is either that number or its reference. */
export const orderNumberIn = (code: string): string =>
  referenceOf(code.slice(4)) === code ? code.slice(4) : code;
