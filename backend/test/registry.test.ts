import iconv from 'iconv-lite';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { makeOperator } from './support/accounts';
import { workbook } from './support/bank-downloads';
import { makeBout } from './support/board';
import { ok, refusal } from './support/client';
import {
  addBan,
  inDays,
  makeFighter,
  makeGym,
  newLicence,
  savePassport,
  uploadRegistry,
} from './support/fighters';
import { makeGala, makePromoter } from './support/galas';
import { inboxOf } from './support/notifications';
import { useServer } from './support/server';

const server = useServer();
const entry = async (licence: string) => (await makeOperator(server)).get(`/operator/passports/${licence}`);

const HEADER = 'licence_number,first_name,last_name,birth_date,gender,licence_valid_until,medical_status';
const BANS = 'licence_number,from,to,reason';
const row = (licence: string) => `${licence},Çağrı,Müller,1999-12-01,m,2027-12-31,valid`;
const clean = (licence: string) => `${HEADER}\n${row(licence)}\n`;

describe('a passports file', () => {
  const forms: Record<string, (text: string, licence: string) => string> = {
    'nothing unusual': (text) => text,
    semicolons: (text) => text.replaceAll(',', ';'),
    tabs: (text) => text.replaceAll(',', '\t'),
    'a BOM': (text) => `\uFEFF${text}`,
    CRLF: (text) => text.replaceAll('\n', '\r\n'),
    'other letter case': (text) =>
      text.replace(HEADER, HEADER.toUpperCase()).replace(',m,', ',M,').replace(',valid', ',Valid'),
    'other column order': (text) => text.replace(/.+/g, (line) => line.split(',').reverse().join()),
    'spaces for underscores': (text) => text.replaceAll('_', ' '),
    'empty rows': (text) => `\n${text.replaceAll('\n', '\n\n,,,,,,\n')}`,
    'a title above the header': (text) => `Licences, "all", as of today\n\n${text.replaceAll(',', ';')}`,
    'day-first dates': (text) => text.replace('1999-12-01', '1-12-1999').replace('2027-12-31', '31.12.2027'),
    'leading zeros': (text, licence) => text.replace(licence, `00${licence}`),
    'quotes and spaces around every cell': (text) => text.replace(/[^,\n]+/g, ' "$&" '),
    'decomposed accents': (text) => text.normalize('NFD'),
    'an extra column': (text) => text.replace(/.+/g, 'note,$&'),
    'a row twice': (text, licence) => text + row(licence),
  };

  it.each(Object.keys(forms))('with %s gives the same passport', async (form) => {
    const licenceNumber = newLicence().slice(2);
    expect(
      await ok(uploadRegistry(server, 'passports', forms[form](clean(licenceNumber), licenceNumber))),
    ).toEqual({ imported: 1 });
    expect(await ok(entry(licenceNumber))).toEqual({
      ...{ licenceNumber, firstName: 'Çağrı', lastName: 'Müller', birthDate: '1999-12-01', gender: 'm' },
      ...{ licenceValidUntil: '2027-12-31', medicalStatus: 'valid', bans: [], results: [], claimedBy: null },
    });
  });

  it.each<[string, (text: string) => Buffer]>([
    ['Windows-1252', (text) => iconv.encode(text, 'cp1252')],
    ['Unicode text', (text) => iconv.encode(text.replaceAll(',', '\t'), 'utf16')],
    ['XLSX', (text) => workbook(text.split('\n').map((line) => line.split(',')))],
  ])('that Excel saved as %s keeps its names and dates', async (_form, save) => {
    const licence = newLicence();
    await ok(uploadRegistry(server, 'passports', save(clean(licence).replace('Çağrı', 'Šárka'))));
    expect(await ok(entry(licence))).toMatchObject({
      firstName: 'Šárka',
      lastName: 'Müller',
      birthDate: '1999-12-01',
    });
  });

  it.each([
    [
      row('X1').replace('2027-12-31', '03/04/2031'),
      'Row 4, column licence_valid_until: the date “03/04/2031” is ambiguous.',
    ],
    [
      row('X1').replace('1999-12-01', '1-12-99'),
      'Row 4, column birth_date: the date “1-12-99” is ambiguous.',
    ],
    [
      row('X1').replace('2027-12-31', '31.02.2027'),
      'Row 4, column licence_valid_until: “31.02.2027” is not a date',
    ],
    [
      row('X1').replace('1999', '2999'),
      'Row 4, column birth_date, “2999-12-01”: This date lies in the future.',
    ],
    [
      row('X1').replace('valid', 'fine'),
      'Row 4, column medical_status: “fine” is not one of valid, expired, missing.',
    ],
    [row('X1').replace('Müller', ''), 'Row 4, column last_name: this cell must not be empty.'],
    [row('n/a'), 'Row 4, column licence_number, “n/a”: Write the licence number in full'],
    [row('1.23457E+11'), 'Row 4, column licence_number, “1.23457E+11”: Write the licence number in full'],
    [row('X1').replace('Müller', 'Müller, Jr'), 'Row 4 has more cells than the header.'],
    [
      `${row('X1').replace('Müller', '"Müller')}\n${row('X2')}`,
      'Row 4 has a double quote that is never closed',
    ],
    [`${row('X1')}\n${row('x-1').replace('valid', 'missing')}`, 'Row 5 repeats row 4 with other values.'],
  ])('is refused with row and cause, and changes nothing (%#)', async (bad, message) => {
    const licence = newLicence();
    const { status, body } = await uploadRegistry(
      server,
      'passports',
      Buffer.concat([Buffer.from(`${clean(licence)}\n`), Buffer.from(bad)]),
    );
    expect([status, body.message]).toEqual([422, expect.stringContaining(message)]);
    expect((await entry(licence)).status).toBe(404);
  });

  it.each([
    ['empty', '', '422 sheet_columns_missing'],
    ['a bans file', `${BANS}\nX1,2027-01-01,,`, '422 sheet_columns_missing'],
    ['headed by one column twice', `${HEADER},Gender\n`, '422 sheet_column_twice'],
    ['no text', Buffer.from('d0cf11e0a1b11ae100000000', 'hex'), '422 sheet_unreadable'],
    ['one endless line', 'x'.repeat(2 ** 20), '422 sheet_columns_missing'],
    ['over 20 MB', Buffer.alloc(20 * 2 ** 20 + 1, 'x'), '413 too_large'],
  ])('that is %s is refused', async (_what, file, answer) => {
    expect(await refusal(uploadRegistry(server, 'passports', file))).toBe(answer);
  });

  it('updates the rows that it names, across statements, and leaves the others', async () => {
    const notFound = await savePassport(server);
    const rows = Array.from({ length: 5003 }, (_, index) => row(`MANY${index}`)).join('\n');
    await ok(uploadRegistry(server, 'passports', `${HEADER}\n${rows}`));
    expect(
      await ok(uploadRegistry(server, 'passports', `${HEADER}\n${rows.replace(/valid$/, 'expired')}`)),
    ).toEqual({ imported: 5003 });
    const entries = await Promise.all(['MANY0', 'MANY5002', notFound].map((licence) => ok(entry(licence))));
    expect(entries.map(({ medicalStatus }) => medicalStatus)).toEqual(['valid', 'expired', 'valid']);
  });

  it('shows fighters when the registry was last updated', async () => {
    const fighter = await makeFighter(server);
    server.clock.advance({ days: 3 });
    const before = server.clock.now().toISOString();
    await ok(uploadRegistry(server, 'passports', clean(newLicence())));
    expect((await ok(fighter.get('/fighter/passport'))).registryUpdatedAt >= before).toBe(true);
  });
});

describe('a file of many slices', () => {
  const licences = (prefix: string) => Array.from({ length: 2500 }, (_, index) => `${prefix}${index}`);
  const passports = (prefix: string) => `${HEADER}\n${licences(prefix).map(row).join('\n')}`;
  const count = async (table: string, prefix: string) => {
    const { rows } = await sql<{ count: number }>`
      select count(*) from ${sql.id(table)} where licence_number like ${`${prefix}%`}`.execute(server.ctx.db);
    return rows[0].count;
  };
  const staged = () => server.ctx.db.selectFrom('registryImportRows').select('key').execute();

  it.each([
    ['a bad cell', row('LAST1').replace('valid', 'fine'), 'Row 2502, column medical_status'],
    ['another value for the first', row('NONE0').replace('valid', 'missing'), 'Row 2502 repeats row 2 '],
  ])('changes nothing and leaves nothing when its last row has %s', async (_what, last, message) => {
    const { updatedAt } = await ok((await makeOperator(server)).get('/operator/registry'));
    const { body } = await uploadRegistry(server, 'passports', `${passports('NONE')}\n${last}`);
    expect(body.message).toContain(message);
    await server.sweep();
    expect([await count('passports', 'NONE'), await staged()]).toEqual([0, []]);
    expect(await ok((await makeOperator(server)).get('/operator/registry'))).toEqual({ updatedAt });
  });

  it('counts a row once that comes again far below', async () => {
    const file = `${passports('TWICE')}\n${row('TWICE0')}`;
    expect(await ok(uploadRegistry(server, 'passports', file))).toEqual({ imported: 2500 });
  });

  it('is written whole when all its rows are of one licence', async () => {
    await ok(uploadRegistry(server, 'passports', clean('BUSY1')));
    const fights = licences('Opponent ').map((name) => `BUSY1,2021-06-05,${name},Cup,win,`);
    const file = `licence_number,date,opponent,event,result,method\n${fights.join('\n')}`;
    await ok(uploadRegistry(server, 'results', file));
    expect(await count('official_results', 'BUSY')).toBe(2500);
  });

  it('tells a fighter once of bans in its first and last row', async () => {
    await ok(uploadRegistry(server, 'passports', passports('BANNED')));
    const fighter = await makeFighter(server);
    const ban = (licence: string, days = -2) => `${licence},${inDays(server, days)},,Rest after a knockout`;
    const others = licences('BANNED').map((licence) => ban(licence));
    const file = [BANS, ban(fighter.licenceNumber), ...others, ban(fighter.licenceNumber, -1)].join('\n');
    await ok(uploadRegistry(server, 'bans', file));
    await server.sweep();
    expect(await inboxOf(fighter, 'suspension')).toHaveLength(1);
  });

  it('goes on after a restart where it was cut off, and spares what was changed by hand since', async () => {
    const run = (statement: string) => sql.raw(statement).execute(server.ctx.db);
    await run(
      `create function cut_off() returns trigger language plpgsql as $$ begin raise 'cut off'; end $$`,
    );
    await run(`create trigger cut_off before update on registry_imports
               for each row when (new.slices_left = 2) execute function cut_off()`);
    expect(await refusal(uploadRegistry(server, 'passports', passports('CUT')))).toBe('500 server_fault');
    const [{ key: licenceNumber }, ...rest] = await staged();
    expect(rest.length).toBeLessThan(2499);
    expect(await count('passports', 'CUT')).toBe(2499 - rest.length);

    await savePassport(server, { licenceNumber, medicalStatus: 'expired' });
    await run('drop function cut_off cascade');
    await server.stop();
    await server.start();
    await expect.poll(staged, { timeout: 60_000 }).toEqual([]);
    expect(await count('passports', 'CUT')).toBe(2500);
    expect((await ok(entry(licenceNumber))).medicalStatus).toBe('expired');
  });
});

describe('bans', () => {
  it('for an unknown licence are refused, from a file with its row', async () => {
    const known = await savePassport(server);
    const { status, body } = await uploadRegistry(
      server,
      'bans',
      `${BANS}\n${known},2020-01-01,,\nNOBODY1,2020-01-01,,`,
    );
    expect([status, body.message]).toEqual([422, expect.stringMatching(/^Row 3: .* NOBODY1/)]);
    expect((await ok(entry(known))).bans).toEqual([]);
    await expect(addBan(server, { licenceNumber: 'NOBODY1' })).rejects.toThrow('licence_unknown');
  });

  it('keep an empty last day between tabs in its own column', async () => {
    const licence = await savePassport(server);
    await ok(uploadRegistry(server, 'bans', `${BANS}\n${licence},2020-01-01,,Doping`.replaceAll(',', '\t')));
    expect((await ok(entry(licence))).bans).toEqual([
      { from: '2020-01-01', to: null, reason: 'Doping', active: true },
    ]);
  });

  it('cannot end before they start', async () => {
    const { body } = await uploadRegistry(
      server,
      'bans',
      `${BANS}\n${await savePassport(server)},2020-01-02,2020-01-01,`,
    );
    expect(body.message).toBe('Row 2, column to, “2020-01-01”: The last day comes before the first.');
  });

  it('tell the fighter and their gym when added, changed or lifted, and not when repeated or long over', async () => {
    const gym = await makeGym(server);
    const fighter = await makeFighter(server, { gym });
    const from = inDays(server, -2);
    const file = (to: string) => `${BANS}\n${fighter.licenceNumber},${from},${to},"Cut, left eye"`;
    await ok(uploadRegistry(server, 'bans', file('')));
    await ok(uploadRegistry(server, 'bans', file('')));
    await addBan(server, fighter, { from: '2019-01-01', to: '2019-02-01' });
    await ok(uploadRegistry(server, 'bans', file(inDays(server, 9))));
    expect((await ok(fighter.get('/fighter/passport'))).bans).toEqual([
      { from, to: inDays(server, 9), reason: 'Cut, left eye', active: true },
    ]);

    const lift = async () =>
      (await makeOperator(server)).delete(`/operator/passports/${fighter.licenceNumber}/bans/${from}`);
    expect((await ok(lift())).bans).toEqual([]);
    expect(await refusal(lift())).toBe('404 not_found');
    for (const recipient of [fighter, gym]) {
      await expect
        .poll(async () => (await inboxOf(recipient, 'suspension')).at(-1)?.body, { timeout: 30_000 })
        .toMatch(/None is in force/);
      expect(await inboxOf(recipient, 'suspension')).toHaveLength(3);
    }
  });

  it('on a paired fighter are mailed to the promoter, without the reason', async () => {
    const promoter = await makePromoter(server);
    const { red } = await makeBout(server, promoter, await makeGala(server, promoter));
    await addBan(server, red.fighter);
    expect((await server.mail.waitFor(promoter.email, /Yara Stolwijk/)).text).not.toContain('Knockout');
  });
});

it('knows a result by licence, day and opponent, so a corrected file does not double it', async () => {
  const fighter = await makeFighter(server);
  const file = (opponent: string, result: string) =>
    `Licence Number;Date;Opponent;Event;Result;Method\n${fighter.licenceNumber};5-6-2021;${opponent};Cup;${result};\n${fighter.licenceNumber};5-6-2021;Mia Roos;Cup;NC;`;
  await ok(uploadRegistry(server, 'results', file('zoe holt', 'loss')));
  await ok(uploadRegistry(server, 'results', file('Zoë Holt', 'Win')));
  const { items } = await ok(fighter.get('/fighter/records'));
  expect(items.map(({ date, opponentName, result }) => `${date} ${opponentName} ${result}`).sort()).toEqual([
    '2021-06-05 Mia Roos nc',
    '2021-06-05 Zoë Holt win',
  ]);
});
