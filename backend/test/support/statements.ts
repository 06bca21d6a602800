import type { Client } from './client';
import { IBAN } from './galas';

export const PAYER_IBAN = 'NL02ABNA0123456789';

interface Transfer {
  amount?: string;
  currency?: string;
  /** Free text, in the lines that the bank broke it into. */
  text?: string | string[];
  reference?: string;
}

interface Entry extends Transfer {
  direction?: string;
  status?: string;
  reversal?: boolean;
  day?: string;
  bankReference?: string;
  entryReference?: string;
  batch?: Transfer[];
}

const tag = (path: string, content?: string | false) =>
  content ? path.split('/').reduceRight((inner, name) => `<${name}>${inner}</${name}>`, content) : '';

/** A CAMT.053 file, laid out as its version prescribes. */
export function camt(entries: Entry[], { version = 2, iban = IBAN, id = 'S1' } = {}) {
  const amountOf = ({ amount, currency = 'EUR' }: Transfer) =>
    amount ? `<Amt Ccy="${currency}">${amount}</Amt>` : '';
  const detail = (transfer: Transfer) =>
    tag(
      'TxDtls',
      tag('Refs/EndToEndId', 'NOTPROVIDED') +
        (version === 2 ? tag('AmtDtls/TxAmt', amountOf(transfer)) : amountOf(transfer)) +
        tag(
          'RltdPties',
          tag(version >= 7 ? 'Dbtr/Pty/Nm' : 'Dbtr/Nm', 'Zoë &amp; Co') + tag('DbtrAcct/Id/IBAN', PAYER_IBAN),
        ) +
        tag(
          'RmtInf',
          [transfer.text]
            .flat()
            .map((line) => tag('Ustrd', line))
            .join('') + tag('Strd/CdtrRefInf/Ref', transfer.reference),
        ),
    );
  const entry = (booked: Entry) =>
    tag(
      'Ntry',
      tag('NtryRef', booked.entryReference) +
        amountOf({ amount: '30.00', ...booked }) +
        tag('CdtDbtInd', booked.direction ?? 'CRDT') +
        tag('RvslInd', booked.reversal && 'true') +
        tag(version >= 7 ? 'Sts/Cd' : 'Sts', booked.status ?? 'BOOK') +
        tag('BookgDt/Dt', booked.day ?? '2027-03-01') +
        tag('AcctSvcrRef', booked.bankReference) +
        tag('NtryDtls', (booked.batch ?? [booked]).map(detail).join('')),
    );
  const statement = tag(
    'BkToCstmrStmt/Stmt',
    tag('Id', id) + tag('Acct/Id/IBAN', iban) + entries.map(entry).join('\n'),
  );
  return `<?xml version="1.0" encoding="UTF-8"?>\n<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.0${version}">${statement}</Document>`;
}

export const uploadStatement = (promoter: Client, xml: string) =>
  promoter.post('/promoter/statements', Buffer.from(xml), { 'content-type': 'application/xml' });
