import type { BankLayout } from '@csm/contract/schemas/bank-layouts';

import type { cellKinds } from './read-cells';

export interface KnownBank {
  /** Stored with its credits, so it never changes. */
  format: string;
  /** With the layout's date, amount, debit, direction and status, these tell the bank. Its other columns may be absent. */
  headings?: string[];
  /** For a table without a header: what its columns hold, by their number. */
  cells?: Record<number, keyof typeof cellKinds>;
  layout: BankLayout;
  /** For facts without a column: the first group of each, in a row's cells joined by line breaks. */
  inRow?: Partial<Record<'payerName' | 'payerIban' | 'bankReference', RegExp>>;
  /** Finds a domestic account number in the rows above the header. An IBAN there needs no pattern. */
  accountAbove?: RegExp;
}

/** To add a bank, add its row here and a download to `backend/test/support/bank-downloads.ts`. */
export const knownBanks: KnownBank[] = [
  {
    format: 'ing',
    headings: ['Naam / Omschrijving', 'Tegenrekening', 'Mededelingen'],
    layout: {
      date: 'Datum',
      amount: 'Bedrag (EUR)',
      direction: 'Af Bij',
      balance: 'Saldo na mutatie',
      account: 'Rekening',
      payerName: 'Naam / Omschrijving',
      payerIban: 'Tegenrekening',
      kind: 'Mutatiesoort',
      text: ['Mededelingen'],
      defaultCurrency: 'EUR',
    },
  },
  {
    format: 'ing',
    headings: ['Name / Description', 'Counterparty', 'Notifications'],
    layout: {
      date: 'Date',
      amount: 'Amount (EUR)',
      direction: 'Debit/credit',
      balance: 'Resulting balance',
      account: 'Account',
      payerName: 'Name / Description',
      payerIban: 'Counterparty',
      kind: 'Transaction type',
      text: ['Notifications'],
      defaultCurrency: 'EUR',
    },
  },
  {
    format: 'rabobank',
    headings: ['IBAN/BBAN', 'Munt', 'Volgnr', 'Omschrijving-1'],
    layout: {
      date: 'Datum',
      amount: 'Bedrag',
      currency: 'Munt',
      balance: 'Saldo na trn',
      account: 'IBAN/BBAN',
      payerName: 'Naam tegenpartij',
      payerIban: 'Tegenrekening IBAN/BBAN',
      bankReference: 'Volgnr',
      endToEndId: 'Transactiereferentie',
      returnReason: 'Reden retour',
      text: ['Betalingskenmerk', 'Omschrijving-1', 'Omschrijving-2', 'Omschrijving-3'],
    },
  },
  {
    format: 'abn-amro',
    cells: { 1: 'account', 2: 'currency', 3: 'day', 4: 'amount', 5: 'amount', 6: 'day', 7: 'amount' },
    layout: { account: 1, currency: 2, date: 3, balance: 5, amount: 7, text: [8] },
    inRow: {
      payerName: /(?:Naam: |\/NAME\/)(.+?)(?: {2}|\/|$| (?:Omschrijving|Betalingskenm\.|Kenmerk):)/im,
      payerIban: /IBAN[:/] ?(\w+)/i,
    },
  },
  {
    format: 'asn-sns',
    cells: { 1: 'day', 2: 'account', 8: 'currency', 9: 'amount', 10: 'currency', 11: 'amount', 12: 'day' },
    // Column 9 is the balance before the booking, which is of no use.
    layout: {
      date: 1,
      account: 2,
      payerIban: 3,
      payerName: 4,
      currency: 10,
      amount: 11,
      bankReference: 16,
      text: [17, 18],
    },
  },
  {
    format: 'bunq',
    headings: ['Interest Date', 'Account', 'Counterparty', 'Name', 'Description'],
    layout: {
      date: 'Date',
      amount: 'Amount',
      account: 'Account',
      payerName: 'Name',
      payerIban: 'Counterparty',
      text: ['Description'],
      defaultCurrency: 'EUR',
    },
  },
  {
    format: 'belfius',
    headings: ['Rekeninguittrekselnummer', 'Transactie', 'Devies', 'Mededelingen'],
    layout: {
      date: 'Boekingsdatum',
      amount: 'Bedrag',
      currency: 'Devies',
      account: 'Rekening',
      payerName: 'Naam tegenpartij bevat',
      payerIban: 'Rekening tegenpartij',
      text: ['Mededelingen'],
      dayOrder: 'dmy',
    },
    inRow: { bankReference: /REF\. : (\w+) VAL\./i },
  },
  {
    format: 'sparkasse',
    headings: ['Auftragskonto', 'Verwendungszweck', 'Beguenstigter/Zahlungspflichtiger', 'Waehrung'],
    layout: {
      date: 'Buchungstag',
      amount: 'Betrag',
      status: 'Info',
      currency: 'Waehrung',
      account: 'Auftragskonto',
      payerName: 'Beguenstigter/Zahlungspflichtiger',
      payerIban: 'Kontonummer/IBAN',
      endToEndId: 'Kundenreferenz (End-to-End)',
      kind: 'Buchungstext',
      text: ['Verwendungszweck'],
    },
  },
  {
    format: 'volksbank',
    headings: ['IBAN Auftragskonto', 'Name Zahlungsbeteiligter', 'Verwendungszweck', 'Waehrung'],
    layout: {
      date: 'Buchungstag',
      amount: 'Betrag',
      currency: 'Waehrung',
      balance: 'Saldo nach Buchung',
      account: 'IBAN Auftragskonto',
      payerName: 'Name Zahlungsbeteiligter',
      payerIban: 'IBAN Zahlungsbeteiligter',
      kind: 'Buchungstext',
      text: ['Verwendungszweck'],
    },
  },
  {
    format: 'dkb',
    headings: ['Zahlungspflichtige*r', 'Verwendungszweck', 'Umsatztyp'],
    layout: {
      date: 'Buchungsdatum',
      amount: 'Betrag (€)',
      status: 'Status',
      payerName: 'Zahlungspflichtige*r',
      payerIban: 'IBAN',
      endToEndId: 'Kundenreferenz',
      text: ['Verwendungszweck'],
      decimalMark: ',',
      defaultCurrency: 'EUR',
    },
  },
  {
    format: 'revolut-business',
    headings: ['ID', 'Reference', 'Payment currency', 'Total amount'],
    layout: {
      date: 'Date completed (UTC)',
      amount: 'Amount',
      status: 'State',
      currency: 'Payment currency',
      balance: 'Balance',
      bankReference: 'ID',
      text: ['Reference'],
    },
    inRow: { payerName: /^(?:Money added|Payment) from (.+)/im },
  },
  {
    format: 'fineco',
    headings: ['Data_Valuta', 'Descrizione_Completa'],
    layout: {
      date: 'Data_Operazione',
      amount: 'Entrate',
      debit: 'Uscite',
      status: 'Stato',
      kind: 'Descrizione',
      text: ['Descrizione_Completa'],
      dayOrder: 'dmy',
      defaultCurrency: 'EUR',
    },
    inRow: { payerName: /^Ord: (.+?)(?: [\w-]+:|$)/im },
    accountAbove: /^Conto Corrente: (\d{5,20})$/im,
  },
];
