import { stringify } from 'csv-stringify/sync';
import iconv from 'iconv-lite';
import { beforeAll, describe, expect, it } from 'vitest';

import { PASSWORD } from '../support/accounts';
import { banks, downloadOf, PAYER, workbook, workbookWith, zipOf } from '../support/bank-downloads';
import { ok, refusal, type Client } from '../support/client';
import { IBAN, makeGala, makePromoter } from '../support/galas';
import { placeOrder } from '../support/orders';
import { useServer } from '../support/server';
import { camt, PAYER_IBAN } from '../support/statements';

const server = useServer();
let promoter: Client;
beforeAll(async () => void (promoter = await makePromoter(server)));

type File = string | Buffer;
const send = (path: string, file: File, layout?: object, by = promoter) =>
  by.post(
    `/promoter/statements${path}${layout ? `?layout=${encodeURIComponent(JSON.stringify(layout))}` : ''}`,
    Buffer.from(file),
    { 'content-type': 'application/octet-stream' },
  );
const upload = (file: File, layout?: object, by?: Client) => send('', file, layout, by);
const preview = (file: File, layout?: object, by?: Client) => ok(send('/preview', file, layout, by));
const amountsIn = async (file: File, layout?: object) =>
  (await preview(file, layout)).credits.map(({ amountCents }) => amountCents);

const bookings = [
  { cents: 4550, text: 'first' },
  { cents: -4550, text: 'paid out' },
  { cents: 4550, text: 'not yet', pending: true },
  { cents: 230_000, text: 'second €' },
];
const csv = (rows: string[][], delimiter = ';') => stringify(rows, { delimiter });

describe.each(banks)('a download from %s', (bank) => {
  const rows = downloadOf(bank, bookings);
  const credit = (amountCents: number, text: string) => ({
    amountCents,
    currency: 'EUR',
    bookedOn: '2027-03-02',
    payerName: expect.stringMatching(/^zoë kä(ß|ss)ner$/i),
    description: expect.stringMatching(new RegExp(text, 'i')),
  });

  it.each([
    ['in UTF-8 with a BOM', `\uFEFF${csv(rows, ',')}`],
    ['in Windows-1252 with bare CRs', iconv.encode(csv(rows).replaceAll('\n', '\r'), 'cp1252')],
    ['in UTF-16 with tabs', iconv.encode(csv(rows, '\t'), 'utf16')],
    ['in capitals with one more column', csv(rows.map((cells) => [...cells, 'note'])).toUpperCase()],
  ])('%s is read without a question', async (_form, file) => {
    expect(await preview(file)).toMatchObject({
      known: true,
      problem: null,
      debits: 1,
      credits: [credit(4550, 'first'), credit(230_000, 'second €')],
    });
  });

  it.skipIf(bank === 'revolut-business')('of another account is refused', async () => {
    const foreign = csv(rows)
      .replace(/0417 ?1643 ?00|417164300/g, '0123456789')
      .replace(/NL91 ?ABNA ?/g, 'NL02ABNA');
    expect(await refusal(upload(foreign))).toBe('422 statement_other_account');
  });
});

describe('a table', () => {
  it('pays an order by a booked credit only, wherever the reference stands', async () => {
    const by = await makePromoter(server);
    const gala = await makeGala(server, by);
    const orders = [
      await placeOrder(server, gala),
      await placeOrder(server, gala),
      await placeOrder(server, gala),
    ];
    const [cents, notes] = [orders[0].totalCents, orders.map(({ payment }) => payment.reference)];
    const rows = downloadOf('fineco', [
      { cents, text: 'a' },
      { cents: -cents, text: 'b' },
      { cents, text: 'c', pending: true },
    ]);
    ['Nota', ...notes].forEach((note, place) => rows.at(place - 4)!.push(note));
    await ok(upload(workbook(rows), undefined, by));
    const now = await Promise.all(orders.map(({ id }) => ok(by.get(`/orders/${id}`))));
    expect(now.map(({ status }) => status)).toEqual(['paid', 'pending', 'pending']);
  });

  it('tells a credit that the bank took back from a debit', async () => {
    const file = csv(downloadOf('sparkasse', [bookings[1], bookings[1]])).replace('UEBERWEISUNG', 'STORNO');
    expect(await preview(file)).toMatchObject({ credits: [], takenBack: 1, debits: 1 });
  });

  it.each([
    ['1 250,5', 125_050],
    ['1\u202F250,00 €', 125_000],
    ["EUR 1'250.00", 125_000],
    ['1.250.000', 125_000_000],
    ['30,-', 3000],
    ['30,00 H', 3000],
    ['30,00 S', undefined],
    ['30.00-', undefined],
    ['(30.00)', undefined],
    ['\u221230,00', undefined],
    ['-€30.00', undefined],
  ])('reads the amount %s', async (amount, cents) => {
    const [header, row] = downloadOf('bunq', [bookings[0]]);
    expect(await preview(csv([header, row.with(2, amount)]))).toMatchObject({
      problem: null,
      credits: cents ? [{ amountCents: cents }] : [],
    });
  });

  it.each([
    [2, '1.250', 'Row 2, column Amount: “1.250” can be read in two ways'],
    [2, '12,3456', 'Row 2, column Amount: “12,3456” is not an exact amount'],
    [2, '3E+1', 'Row 2, column Amount: “3E+1” is not an exact amount'],
    [0, '02/03/2027', 'Row 2, column Date: “02/03/2027” is not a date, or can be read in two ways'],
    [7, 'spilled', 'Row 2 has more cells than the header'],
  ])('is refused for what it would have to guess (%#)', async (place, value, message) => {
    const [header, row] = downloadOf('bunq', [bookings[0]]);
    row[place] = value;
    const { status, body } = await upload(csv([header, row]));
    expect([status, body.message]).toEqual([422, expect.stringContaining(message)]);
  });

  it('that an English spreadsheet saved again does not turn thousands into decimals', async () => {
    const file = csv(downloadOf('dkb', [bookings[3]])).replace('2.300', '2,300');
    const { layout, problem } = await preview(file);
    expect(problem.code).toBe('statement_ambiguous_figure');
    expect(await amountsIn(file, { ...layout, decimalMark: '.' })).toEqual([230_000]);
  });

  it('without a header keeps a first row that has an odd cell', async () => {
    const [first, second] = downloadOf('asn-sns', [bookings[0], bookings[3]]);
    expect(await amountsIn(csv([first.with(8, 'n/a'), second]))).toEqual([4550, 230_000]);
  });

  it('of over a megabyte has its one late accent read', async () => {
    const rows = downloadOf('volksbank', [
      ...Array(4000).fill({ cents: -1, text: 'x'.repeat(200) }),
      bookings[3],
    ]);
    const file = iconv.encode(csv(rows).replaceAll(`${PAYER};${PAYER_IBAN};x`, 'A;;x'), 'cp1252');
    expect(await preview(file)).toMatchObject({
      debits: 4000,
      credits: [{ payerName: PAYER, description: 'second €' }],
    });
  });
});

describe('a table in another layout', () => {
  const tables = {
    English:
      'Posted,Details,Paid out,Paid in,Balance\n2 Mar 2027,first,,45.50,145.50\n3 Mar 2027,out,45.50,,100.00',
    Dutch: 'Boekdatum;Naam;Bedrag;D/C;Omschrijving\n2-3-2027;Zoë;45,50;C;first\n3-3-2027;Zoë;45,50;D;out',
    German:
      'Umsätze;März\n\nWertstellung;Buchung;Saldo;Umsatz;;Verwendungszweck\n01.03.27;02.03.27;9,00;45,50;H;"fir\nst first"\n01.03.27;02.03.27;9,00;45,50;S;out\n01.03.27;offen;9,00;45,50;H;later',
    French:
      'Date de valeur;Date opération;Libellé;Débit euros;Crédit euros\n01/03/2027;02/03/2027;first;;45,50\n01/03/2027;02/03/2027;out;45,50;\nTotal;;;45,50;45,50',
    Italian:
      'Data contabile;Causale;Importo;Segno;Stato\n02/03/2027;first;45,50;A;Eseguito\n02/03/2027;out;45,50;D;Eseguito\n02/03/2027;later;45,50;A;In attesa',
    Polish: 'Dzień;Tytuł;Stan;Kwota\n2027-03-01;out;100,00;-7,00\n2027-03-02;first;145,50;45,50',
    'no words at all': `0007;2027-03-02 09:15;${PAYER_IBAN};first;45,50\n0008;2027-03-02 09:16;${PAYER_IBAN};out;-45,50`,
  };

  it.each(Object.entries(tables))(
    'in %s gets a proposal that books the credit alone',
    async (_language, file) => {
      expect(await preview(file)).toMatchObject({
        known: false,
        problem: null,
        debits: 1,
        credits: [
          { amountCents: 4550, bookedOn: '2027-03-02', description: expect.stringContaining('first') },
        ],
      });
    },
  );

  it('keeps debits and unbooked rows out even if the layout overlooks their columns', async () => {
    const layout = { date: 1, amount: 'Importo', text: [2], dayOrder: 'dmy', defaultCurrency: 'EUR' };
    expect(await amountsIn(tables.Italian, layout)).toEqual([4550]);
    expect(await amountsIn(tables.French, { ...layout, amount: 'Débit euros' })).toEqual([]);
  });

  it('keeps out an unbooked row whose status was taken for text', async () => {
    const file =
      'Date;Amount;Phase;For\n2027-03-02;1,00;Final;a b\n2027-03-02;2,00;Final;c d\n2027-03-02;3,00;Pending;e f';
    expect(await preview(file)).toMatchObject({ layout: { text: ['Phase'] }, creditCount: 2, unbooked: 1 });
  });

  it('reads a credit beside a debit of zero that has its currency', async () => {
    const file = 'Date,Details,Paid out,Paid in\n2027-03-02,first,£0.00,£45.50\n2027-03-03,out,£7.00,£0.00';
    expect(await preview(file)).toMatchObject({
      debits: 1,
      credits: [{ amountCents: 4550, currency: 'GBP' }],
    });
  });

  it('books nothing under marks that nobody has explained', async () => {
    const file = 'Date;Amount;Direction;Text\n2027-03-02;1,00;MA;a\n2027-03-02;2,00;WN;b';
    const { layout, credits, columns } = await preview(file);
    expect([credits, columns[2].unknownMarks]).toEqual([[], ['MA', 'WN']]);
    expect(await amountsIn(file, { ...layout, creditMarks: ['ma'] })).toEqual([100]);
  });

  it('is refused until its layout is confirmed, which is remembered for that promoter until they leave', async () => {
    const by = await makePromoter(server);
    const file = 'Date;Amount;Net;Text\n2027-03-02;50,00;45,50;first';
    expect(await refusal(upload(file, undefined, by))).toBe('422 statement_layout_unknown');
    const { layout } = await preview(file, undefined, by);
    expect(await refusal(upload(file, { ...layout, amount: 'Gross' }, by))).toBe(
      '422 statement_column_missing',
    );
    expect((await ok(by.get('/promoter/credits'))).items).toEqual([]);

    await ok(upload(file, { ...layout, amount: 'Net' }, by));
    const next = 'TEXT,NET,AMOUNT,DATE\nsecond,7.00,8.00,2027-03-03';
    await ok(upload(next, undefined, by));
    const { items } = await ok(by.get('/promoter/credits'));
    expect(items.map(({ amountCents }) => amountCents).toSorted()).toEqual([4550, 700]);
    expect((await preview(next)).known).toBe(false);

    const stored = () =>
      server.ctx.db.selectFrom('bankLayouts').selectAll().where('promoterId', '=', by.promoterId).execute();
    expect(await stored()).toHaveLength(1);
    await ok(by.delete('/me', { password: PASSWORD }));
    expect(await stored()).toEqual([]);
  });

  it('is refused with a layout that is none', async () => {
    expect(await refusal(upload(tables.Dutch, { date: 0 }))).toBe('422 bad_input');
  });
});

describe('CAMT', () => {
  const statement = camt([{ amount: '1' }, { amount: '9', status: 'PDNG' }]);
  const as = (message: string, part: string) =>
    statement.replaceAll('BkToCstmrStmt', message).replaceAll('Stmt>', `${part}>`);

  it('is read as a report, a statement and a notification, also from a ZIP with other files', async () => {
    const zip = zipOf({
      '052.xml': as('BkToCstmrAcctRpt', 'Rpt'),
      'march/053.XML': statement,
      '054.xml': as('BkToCstmrDbtCdtNtfctn', 'Ntfctn'),
      'index.xml': '<files/>',
      'readme.txt': 'Your statements',
    });
    expect(await preview(zip)).toMatchObject({ known: true, layout: null, creditCount: 3, unbooked: 3 });
  });

  it('tells a recalled credit from a debit by its return reason alone', async () => {
    const file = camt([{ direction: 'DBIT' }, { direction: 'DBIT' }]).replace(
      '</TxDtls>',
      '<RtrInf><Rsn><Cd>FOCR</Cd></Rsn></RtrInf></TxDtls>',
    );
    expect(await preview(file)).toMatchObject({ credits: [], takenBack: 1, debits: 1 });
  });

  it('is read in the encoding that it declares', async () => {
    const file = Buffer.from(statement.replace('UTF-8', 'ISO-8859-1'), 'latin1');
    expect((await preview(file)).credits).toMatchObject([{ payerName: 'Zoë & Co' }]);
  });

  it('in a ZIP is refused as a whole, with the name of the file at fault', async () => {
    const { body } = await upload(zipOf({ 'a.xml': statement, 'b.xml': statement.slice(0, -9) }));
    expect(body.message).toContain('b.xml: This file is not readable XML');
    expect((await ok(promoter.get('/promoter/credits'))).items).toEqual([]);
  });
});

/** Says that its one file is 100 bytes long. */
function understated(zip: Buffer): Buffer {
  zip.writeUInt32LE(100, zip.lastIndexOf('PK\x01\x02') + 24);
  return zip;
}

it.each([
  ['MT940', () => `:20:STARTUMS\r\n:25:${IBAN}\r\n:60F:C270301EUR7,00`, 'statement_mt940'],
  ['nothing', () => '', 'statement_unrecognised'],
  ['a letter', () => 'Dear customer,\nyour statement is ready.', 'statement_unrecognised'],
  ['a picture', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'sheet_unreadable'],
  ['a ZIP without CAMT', () => zipOf({ 'a.csv': 'a;b' }), 'statement_zip_empty'],
  ['half a ZIP', () => zipOf({ 'a.xml': camt([{}]) }).subarray(0, 200), 'zip_unreadable'],
  ['a ZIP bomb', () => zipOf({ 'a.xml': ' '.repeat(41 * 2 ** 20) }), 'zip_too_large'],
  ['a ZIP that hides its size', () => understated(zipOf({ 'a.xml': camt([{}]) })), 'zip_unreadable'],
  [
    'an XLSX that hides its size',
    () => understated(workbook(downloadOf('fineco', bookings))),
    'sheet_unreadable',
  ],
  [
    'an XLSX with a cell in its far corner',
    () => workbookWith('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    'sheet_too_large',
  ],
])('refuses %s', async (_what, file, code) => {
  expect(await refusal(upload(file()))).toBe(`422 ${code}`);
});
