import { foldCode } from '@csm/contract/rules/folding';
import { sumOf } from '@csm/contract/rules/split';
import { day } from '@csm/contract/schemas/common';

import { invalid } from '../../../support/refusal';
import { toCents } from './read-cells';
import { readXml } from './read-xml';
import { addCredit, emptyStatement, MAX_TEXT, plainText, type Credit, type Statement } from './statement';

/** The texts under one element, by their path from it. An amount is followed by its currency. */
type Fields = Map<string, string[]>;

/** A day's report, a statement and a notification differ only in the names above their entries. */
const MESSAGES = [
  { format: 'camt.053', root: 'Document/BkToCstmrStmt/Stmt' },
  { format: 'camt.052', root: 'Document/BkToCstmrAcctRpt/Rpt' },
  { format: 'camt.054', root: 'Document/BkToCstmrDbtCdtNtfctn/Ntfctn' },
];
const ENTRY = '/Ntry';
const DETAIL = `${ENTRY}/NtryDtls/TxDtls`;
const ACCOUNT = ['/Acct/Id/IBAN', '/Acct/Id/Othr/Id'];
const REMITTANCE = ['RmtInf/Strd/CdtrRefInf/Ref', 'RmtInf/Ustrd', 'RmtInf/Strd/AddtlRmtInf', 'AddtlTxInf'];
const RETURN_REASON = ['RtrInf/Rsn/Cd', 'RtrInf/Rsn/Prtry'];
/** An entry is held until it ends. This is the memory of a batch of some 15,000 transfers. */
const MAX_ENTRY_BYTES = 40e6;
const BYTES_PER_FIELD = 250;

/** Versions 2 to 8 keep some facts in different places, so each is looked for under all of its paths. */
const first = (fields: Fields, ...paths: string[]): string =>
  paths.map((path) => fields.get(path)?.[0]).find(Boolean) ?? '';

function amountAt(fields: Fields, path: string): Pick<Credit, 'amountCents' | 'currency'> | undefined {
  const [written = '', currency = ''] = fields.get(path) ?? [];
  const [, whole, fraction = ''] = /^\+?(\d{0,12})(?:\.(\d{0,18}))?$/.exec(written) ?? [];
  if (whole === undefined || !/\d/.test(written) || !/^[A-Z]{3}$/.test(currency)) return undefined;
  const amountCents = toCents(whole, fraction, currency);
  return amountCents === undefined ? undefined : { amountCents, currency };
}

const bookingDay = (entry: Fields): string | null =>
  day.safeParse(first(entry, 'BookgDt/Dt', 'BookgDt/DtTm').slice(0, 10)).data ?? null;

const describe = (detail: Fields): string => REMITTANCE.flatMap((path) => detail.get(path) ?? []).join(' ');

const transferIn = (detail: Fields, entry: Fields) => ({
  payerName: first(detail, 'RltdPties/Dbtr/Nm', 'RltdPties/Dbtr/Pty/Nm'),
  payerIban: first(detail, 'RltdPties/DbtrAcct/Id/IBAN'),
  description: describe(detail).slice(0, MAX_TEXT),
  bankReference: first(detail, 'Refs/AcctSvcrRef') || first(entry, 'AcctSvcrRef', 'NtryRef'),
  endToEndId: first(detail, 'Refs/EndToEndId'),
});

/** A batch is split only if its parts add up to what the bank booked. */
function splitBatch(whole: Credit, entry: Fields, details: Fields[]): Credit[] {
  const parts = details.map((detail) => {
    const amount = [amountAt(detail, 'Amt'), amountAt(detail, 'AmtDtls/TxAmt/Amt')].find(
      (candidate) => candidate?.currency === whole.currency,
    );
    const sign = first(detail, 'CdtDbtInd') === 'DBIT' ? -1 : 1;
    return { ...whole, ...transferIn(detail, entry), amountCents: sign * (amount?.amountCents ?? NaN) };
  });
  if (sumOf(parts, 'amountCents') === whole.amountCents) return parts;
  const description = details.map(describe).join(' ').slice(0, MAX_TEXT);
  return [{ ...whole, ...transferIn(new Map(), entry), description, doubt: whole.doubt ?? 'batch' }];
}

function creditsIn(
  entry: Fields,
  details: Fields[],
  iban: string,
  place: number,
): Credit[] | 'debits' | 'unbooked' {
  const direction = first(entry, 'CdtDbtInd');
  const status = first(entry, 'Sts', 'Sts/Cd', 'Sts/Prtry');
  if (!status || (direction !== 'CRDT' && direction !== 'DBIT')) {
    throw invalid('statement_bad_entry', { values: { place } });
  }
  // A return or a recall may have only its reason to show for it.
  const reversal =
    ['true', '1'].includes(first(entry, 'RvslInd')) ||
    (details.length === 1 && details.every((detail) => first(detail, ...RETURN_REASON)));
  if (status !== 'BOOK') return 'unbooked';
  if (direction === 'DBIT' && !reversal) return 'debits';

  const amount = amountAt(entry, 'Amt');
  if (!amount) throw invalid('statement_bad_amount', { values: { place, amount: first(entry, 'Amt') } });
  const transfer = transferIn(details[0] ?? new Map(), entry);
  const whole: Credit = {
    iban,
    bookedOn: bookingDay(entry),
    ...amount,
    balanceCents: null,
    position: place,
    ...transfer,
    description: transfer.description || first(entry, 'AddtlNtryInf'),
    ...(reversal && { doubt: direction === 'CRDT' ? 'returned' : 'taken_back' }),
  };
  const credits = details.length > 1 && direction === 'CRDT' ? splitBatch(whole, entry, details) : [whole];
  return credits.filter((credit) => credit.amountCents > 0);
}

/** The booked credits of a CAMT file, and the credits that the bank took back. */
export async function readCamt(file: Buffer): Promise<Statement> {
  const read = emptyStatement('');
  let iban = '';
  let entries = 0;
  let earlierEntries = 0;
  let entry: Fields = new Map();
  let detail: Fields = new Map();
  let details: Fields[] = [];
  let entryBytes = 0;
  const hold = (length: number): void => {
    entryBytes += BYTES_PER_FIELD + length;
    if (entryBytes > MAX_ENTRY_BYTES)
      throw invalid('statement_long_entry', { values: { place: entries + 1 } });
  };

  await readXml(file, ({ path: fullPath, text, attributes }) => {
    const message = MESSAGES.find(({ root }) => fullPath.startsWith(root));
    if (!message) return;
    const path = fullPath.slice(message.root.length);
    if (path === DETAIL) {
      hold(0);
      details.push(detail);
      detail = new Map();
    } else if (path === ENTRY) {
      entries++;
      // Some banks only count a statement's entries here, so another download gives this booking another number.
      if (Number(first(entry, 'NtryRef')) === entries - earlierEntries) entry.delete('NtryRef');
      const credits = creditsIn(entry, details, iban, entries);
      if (typeof credits === 'string') read[credits]++;
      else for (const credit of credits) addCredit(read, credit);
      const bookedOn =
        credits === 'debits' ? bookingDay(entry) : credits !== 'unbooked' && credits[0]?.bookedOn;
      if (bookedOn) read.days.add(bookedOn);
      entry = new Map();
      details = [];
      entryBytes = 0;
    } else if (path === '') {
      if (!iban) throw invalid('statement_without_account');
      read.format = message.format;
      read.accounts.add(iban);
      iban = '';
      earlierEntries = entries;
    } else if (ACCOUNT.includes(path)) {
      iban = foldCode(text).slice(0, 34);
    } else if (path.startsWith(ENTRY) && text.trim()) {
      hold(fullPath.length + text.length);
      const [fields, root] = path.startsWith(DETAIL) ? [detail, DETAIL] : [entry, ENTRY];
      const key = path.slice(root.length + 1);
      const texts = fields.get(key) ?? [];
      texts.push(plainText(text));
      if (attributes.Ccy) texts.push(attributes.Ccy);
      fields.set(key, texts);
    }
  });
  if (read.accounts.size === 0) throw invalid('statement_missing');
  if (read.credits.some((credit) => !credit.iban)) throw invalid('statement_without_account');
  return read;
}
