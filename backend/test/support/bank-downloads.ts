import { strToU8, zipSync } from 'fflate';

import { IBAN } from './galas';
import { PAYER_IBAN } from './statements';

export const PAYER = 'Zoë Käßner';

export interface Booking {
  cents: number;
  text: string;
  pending?: boolean;
}

interface Download {
  top?: string[];
  header?: string;
  /** Leaves a pending booking out if the bank does not show those. */
  row(booking: Booking & { figure: string; signed: string; number: number }): string | false | undefined;
}

/** Each bank's download of bookings on 2 March 2027, with `|` between the cells. */
const downloads = {
  ing: {
    header:
      'Datum|Naam / Omschrijving|Rekening|Tegenrekening|Code|Af Bij|Bedrag (EUR)|Mutatiesoort|Mededelingen',
    row: (b) =>
      !b.pending &&
      `20270302|${PAYER}|${IBAN}|${PAYER_IBAN}|OV|${b.cents > 0 ? 'Bij' : 'Af'}|${b.figure}|Overschrijving|Kenmerk: ${b.text}`,
  },
  'ing in English': {
    header:
      'Date|Name / Description|Account|Counterparty|Code|Debit/credit|Amount (EUR)|Transaction type|Notifications',
    row: (b) =>
      !b.pending &&
      `20270302|${PAYER}|${IBAN}|${PAYER_IBAN}|OV|${b.cents > 0 ? 'Credit' : 'Debit'}|${b.figure}|Transfer|${b.text}`,
  },
  rabobank: {
    header:
      'IBAN/BBAN|Munt|Volgnr|Datum|Rentedatum|Bedrag|Tegenrekening IBAN/BBAN|Naam tegenpartij|Betalingskenmerk|Omschrijving-1|Omschrijving-2',
    row: (b) =>
      !b.pending &&
      `${IBAN}|EUR|00${b.number}|2027-03-02|2027-03-01|${b.cents > 0 ? '+' : ''}${b.signed}|${PAYER_IBAN}|${PAYER}|| |${b.text}`,
  },
  'abn-amro': {
    row: (b) =>
      !b.pending &&
      `${IBAN.slice(9)}|EUR|20270302|7,00|9,00|20270301|${b.signed}|/TRTP/SEPA/IBAN/${PAYER_IBAN}/NAME/${PAYER}/REMI/${b.text}`,
  },
  'asn-sns': {
    row: (b) =>
      !b.pending &&
      `02-03-2027|${IBAN}|${PAYER_IBAN}|${PAYER}||||EUR|7.00|EUR|${b.signed.replace(',', '.')}|02-03-2027|01-03-2027|8809|OVS|5${b.number}||'${b.text}'|4`,
  },
  bunq: {
    header: 'Date|Interest Date|Amount|Account|Counterparty|Name|Description',
    row: (b) =>
      !b.pending &&
      `2027-03-02|2027-03-01|${(b.cents / 100).toLocaleString('en', { minimumFractionDigits: 2 })}|${IBAN}|${PAYER_IBAN}|${PAYER}|${b.text}`,
  },
  belfius: {
    top: ['Boekingsdatum vanaf|01/03/2027', 'Bedrag vanaf|', 'Laatste saldo|9,00 EUR', '|'],
    header:
      'Rekening|Boekingsdatum|Rekeninguittrekselnummer|Rekening tegenpartij|Naam tegenpartij bevat|Transactie|Bedrag|Devies|Mededelingen',
    row: (b) =>
      !b.pending &&
      `${IBAN.replace(/.{4}/g, '$& ')}|02/03/2027|1|${PAYER_IBAN}|${PAYER}|STORTING REF. : 0${b.number} VAL. 02-03|${b.signed}|EUR|${b.text}`,
  },
  sparkasse: {
    header:
      'Auftragskonto|Buchungstag|Buchungstext|Verwendungszweck|Beguenstigter/Zahlungspflichtiger|Kontonummer/IBAN|Betrag|Waehrung|Info',
    row: (b) =>
      `${IBAN}|02.03.27|UEBERWEISUNG|${b.text}|${PAYER}|${PAYER_IBAN}|${b.signed}|EUR|Umsatz ${b.pending ? 'vorgemerkt' : 'gebucht'}`,
  },
  volksbank: {
    header:
      'IBAN Auftragskonto|Buchungstag|Name Zahlungsbeteiligter|IBAN Zahlungsbeteiligter|Verwendungszweck|Betrag|Waehrung',
    row: (b) => !b.pending && `${IBAN}|02.03.2027|${PAYER}|${PAYER_IBAN}|${b.text}|${b.signed}|EUR`,
  },
  dkb: {
    top: [`Girokonto|${IBAN}`, ''],
    header: 'Buchungsdatum|Status|Zahlungspflichtige*r|Verwendungszweck|Umsatztyp|IBAN|Betrag (€)',
    row: (b) =>
      `02.03.27|${b.pending ? 'Vorgemerkt' : 'Gebucht'}|${PAYER}|${b.text}|${b.cents > 0 ? 'Eingang' : 'Ausgang'}|${PAYER_IBAN}|${(b.cents / 100).toLocaleString('de')}`,
  },
  'revolut-business': {
    header:
      'Date completed (UTC)|ID|State|Description|Reference|Orig amount|Payment currency|Amount|Total amount|Account',
    row: (b) =>
      `2027-03-02|r${b.number}|${b.pending ? 'PENDING' : 'COMPLETED'}|Money added from ${PAYER}|${b.text}|1.00|EUR|${b.cents / 100}|2.00|EUR Main`,
  },
  fineco: {
    top: [`Conto Corrente: ${IBAN.slice(8)}`, '', 'Risultati Ricerca'],
    header: 'Data_Operazione|Data_Valuta|Entrate|Uscite|Descrizione_Completa|Stato',
    row: (b) =>
      `2027-03-02|2027-03-01|${b.cents > 0 ? `${b.cents / 100}|` : `|${b.cents / 100}`}|Ord: ${PAYER} Info-Cli: ${b.text}|${b.pending ? 'Autorizzato' : 'Contabilizzato'}`,
  },
} satisfies Record<string, Download>;

export type Bank = keyof typeof downloads;
export const banks = Object.keys(downloads) as Bank[];

export function downloadOf(bank: Bank, bookings: Booking[]): string[][] {
  const { top = [], header, row }: Download = downloads[bank];
  const rows = bookings.map((booking, number) => {
    const signed = (booking.cents / 100).toFixed(2).replace('.', ',');
    return row({ ...booking, signed, figure: signed.replace('-', ''), number });
  });
  return [...top, header, ...rows].filter((line) => typeof line === 'string').map((line) => line.split('|'));
}

export const zipOf = (files: Record<string, string>): Buffer =>
  Buffer.from(
    zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)]))),
  );

export const workbookWith = (sheetData: string): Buffer =>
  zipOf({
    'xl/workbook.xml':
      '<workbook xmlns:r="r"><sheets><sheet name="One" sheetId="1" r:id="s"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': `<Relationships>${['worksheet', 'styles']
      .map(
        (part) =>
          `<Relationship Id="${part === 'styles' ? 't' : 's'}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${part}" Target="${part}.xml"/>`,
      )
      .join('')}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/worksheet.xml': `<worksheet><sheetData>${sheetData}</sheetData></worksheet>`,
  });

/** An XLSX file of up to 26 columns, in which numbers and `YYYY-MM-DD` days have their own cell types. */
export function workbook(rows: string[][]): Buffer {
  const content = (cell: string): string => {
    if (/^\d{4}-\d\d-\d\d$/.test(cell)) return `s="1"><v>${Date.parse(cell) / 86_400_000 + 25_569}</v>`;
    return /^-?\d+(\.\d+)?$/.test(cell) ? `><v>${cell}</v>` : `t="inlineStr"><is><t>${cell}</t></is>`;
  };
  const cellsOf = (cells: string[], row: number): string =>
    cells
      .map((cell, place) => cell && `<c r="${String.fromCharCode(65 + place)}${row}" ${content(cell)}</c>`)
      .join('');
  return workbookWith(
    rows.map((cells, index) => `<row r="${index + 1}">${cellsOf(cells, index + 1)}</row>`).join(''),
  );
}
