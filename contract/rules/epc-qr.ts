interface Transfer {
  iban: string;
  accountHolder: string;
  reference: string;
  euroCents: number;
}

const LONGEST_PAYEE = 70;

/** What the QR code for a SEPA transfer holds, by EPC069-12: version 2, in UTF-8, without a BIC or a purpose. */
export const epcPayload = ({ iban, accountHolder, reference, euroCents }: Transfer): string =>
  [
    'BCD',
    '002',
    '1',
    'SCT',
    '',
    // A payer's name comes from a bank's file. A line break in it would move the IBAN and the amount.
    [...accountHolder.replace(/\s+/g, ' ')].slice(0, LONGEST_PAYEE).join(''),
    iban,
    `EUR${(euroCents / 100).toFixed(2)}`,
    '',
    reference,
  ].join('\n');
