interface Transfer {
  iban: string;
  accountHolder: string;
  reference: string;
  euroCents: number;
}

/** What the QR code for a SEPA transfer holds, by EPC069-12: version 2, in UTF-8, without a BIC or a purpose. */
export const epcPayload = ({ iban, accountHolder, reference, euroCents }: Transfer): string =>
  [
    'BCD',
    '002',
    '1',
    'SCT',
    '',
    accountHolder,
    iban,
    `EUR${(euroCents / 100).toFixed(2)}`,
    '',
    reference,
  ].join('\n');
