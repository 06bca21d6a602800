import { sql } from 'kysely';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { makeAccount, makeOperator, PASSWORD } from './support/accounts';
import { ok, refusal } from './support/client';
import { OPERATOR } from './support/environment';
import { makeGala, makePromoter, promoterFields } from './support/galas';
import { useServer } from './support/server';

const server = useServer();
const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

describe('every call', () => {
  it('refuses in the account’s language, else the browser’s, else English', async () => {
    const message = async (client, accept) =>
      (await client.get('/events/none', { 'accept-language': accept })).body.message;
    expect(await message(server.guest(), 'pt-BR, fr-CH;q=0.8, en;q=0.5')).toBe('Élément introuvable.');
    expect(await message(server.guest(), 'ja')).toBe('This could not be found.');
    expect(await message(await makeAccount(server, { language: 'nl' }), 'fr')).toBe('Dit is niet gevonden.');
  });

  it('reads a blank query parameter as left out', async () => {
    const person = await makeAccount(server, { roles: ['promoter', 'gym_manager'] });
    const paths = ['/registrations?eventId=', '/fighters-wanted?category=&maxAge=', '/orders?status=&limit='];
    for (const path of paths) expect(await ok(person.get(path))).toEqual({ items: [], next: null });
  });

  it('reads an id in capitals as the same id', async () => {
    const promoter = await makePromoter(server);
    const gala = await makeGala(server, promoter);
    const ticketTypes = gala.ticketTypes.map((type) => ({ ...type, id: type.id.toUpperCase() }));
    const saved = await ok(promoter.put(`/galas/${gala.id.toUpperCase()}`, { ...gala, ticketTypes }));
    expect(saved.ticketTypes).toEqual(gala.ticketTypes);
  });

  it('answers broken JSON with 422 and a body over 256 kB with 413', async () => {
    const promoter = await makePromoter(server);
    expect(
      await refusal(
        promoter.put('/promoter', Buffer.from('{"iban":'), { 'content-type': 'application/json' }),
      ),
    ).toBe('422 unreadable_request');
    const { status, body } = await promoter.put('/promoter', {
      ...promoterFields,
      terms: 'x'.repeat(256 * 1024),
    });
    expect([status, body.message]).toEqual([413, 'This is too large. The limit is 256 kB.']);
  });

  it('allows a guest 600 writes a minute, and counts reads and an account on the same network apart', async () => {
    const guest = server.guest();
    const statuses = await Promise.all(
      Array.from({ length: 20 }, async () => {
        const seen = [];
        for (let call = 0; call < 30; call++) seen.push((await guest.post('/auth/logout')).status);
        return seen;
      }),
    );
    expect(new Set(statuses.flat())).toEqual(new Set([401]));
    const over = await guest.post('/auth/logout');
    expect([over.status, over.body.code]).toEqual([429, 'too_many_requests']);
    expect(Number(over.headers.get('retry-after'))).toBeGreaterThan(0);
    await ok(guest.get('/events'));
    await ok((await makeAccount(server)).post('/auth/logout', undefined, guest.headers));
  });

  it('shows no SQL when the server fails', async () => {
    await sql`alter table events rename to mislaid`.execute(server.ctx.db);
    server.ctx.log.level = 'silent';
    const { status, body } = await server.guest().get('/events');
    server.ctx.log.level = 'error';
    await sql`alter table mislaid rename to events`.execute(server.ctx.db);
    expect([status, body]).toEqual([
      500,
      { code: 'server_fault', message: 'Something went wrong on our side. Try again.' },
    ]);
  });

  it('carries the security headers, and is described in the OpenAPI document', async () => {
    const { headers, body } = await server.guest().get('/openapi.json');
    expect(headers.get('content-security-policy')).toContain("default-src 'self'");
    expect([
      headers.get('x-content-type-options'),
      headers.get('referrer-policy'),
      headers.get('cache-control'),
    ]).toEqual(['nosniff', 'no-referrer', 'no-store']);
    const calls = Object.values<object>(body.paths).flatMap(Object.values);
    expect(calls.filter(({ summary }) => !summary)).toEqual([]);
    expect(body.paths['/galas/{id}'].put.requestBody.content['application/json'].schema.required).toContain(
      'version',
    );
  });
});

describe('a poster', () => {
  it('is public, upright and without its metadata', async () => {
    const promoter = await makePromoter(server);
    const sideways = await picture(3200, 2400)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitude: '52/1 22/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { url } = await ok(promoter.post('/pictures', sideways, { 'content-type': 'image/jpeg' }));
    expect((await makeGala(server, promoter, { posterUrl: url })).posterUrl).toBe(url);

    const served = await server.guest().get(url.replace('/api', ''));
    const { width, height, exif } = await sharp(served.body).metadata();
    expect([served.headers.get('content-type'), width, height, exif]).toEqual([
      'image/jpeg',
      1200,
      1600,
      undefined,
    ]);
  });

  it('is refused when it is no picture, cut short, over 10 MB or over 50 megapixels', async () => {
    const promoter = await makePromoter(server);
    const upload = (bytes: Buffer) =>
      refusal(promoter.post('/pictures', bytes, { 'content-type': 'image/png' }));
    expect(await upload(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'))).toBe(
      '422 not_a_picture',
    );
    expect(await upload(Buffer.alloc(0))).toBe('422 not_a_picture');
    expect(await upload((await picture(900, 900).jpeg().toBuffer()).subarray(0, 900))).toBe(
      '422 not_a_picture',
    );
    expect(await upload(Buffer.alloc(10 * 1024 * 1024 + 1))).toBe('413 too_large');
    expect(await upload(await picture(7100, 7100).png().toBuffer())).toBe('413 too_large');
  });

  it('is discarded after a day if no gala uses it', async () => {
    const promoter = await makePromoter(server);
    const upload = async () =>
      (await ok(promoter.post('/pictures', await picture(40, 40).png().toBuffer()))).url;
    const [used, unused] = [await upload(), await upload()];
    await makeGala(server, promoter, { posterUrl: used });
    server.clock.advance({ hours: 26 });
    await server.sweep();
    const status = async (url) => (await server.guest().get(url.replace('/api', ''))).status;
    expect([await status(used), await status(unused)]).toEqual([200, 404]);
  });
});

describe('a promoter’s profile', () => {
  it('takes an IBAN as people type it, and refuses one with a typing error', async () => {
    const promoter = await makeAccount(server, { roles: ['promoter'] });
    expect(
      (await promoter.put('/promoter', { ...promoterFields, iban: 'NL91ABNA0417164301' })).body.fields,
    ).toHaveProperty('iban');
    expect(
      (await ok(promoter.put('/promoter', { ...promoterFields, iban: ' iban: nl91 abna\u00a00417 1643 00' })))
        .iban,
    ).toBe(promoterFields.iban);
  });

  it('is mailed to the operator, whose approval is mailed back', async () => {
    const promoter = await makeAccount(server, { roles: ['promoter'] });
    const { id } = await ok(promoter.put('/promoter', { ...promoterFields, federation: '<b>League</b>' }));
    const notice = await server.mail.waitFor(OPERATOR, new RegExp(promoter.email));
    expect(notice.html).toContain('&lt;b&gt;League&lt;/b&gt;');

    const operator = await makeOperator(server);
    const waiting = async () => (await ok(operator.get('/operator/promoters'))).items.map((item) => item.id);
    expect(await waiting()).toContain(id);
    await ok(operator.post(`/operator/promoters/${id}/approve`));
    expect(await waiting()).not.toContain(id);
    await server.mail.waitFor(promoter.email, /You can now publish/);
  });

  it('changes its IBAN only with the password, and says so by mail', async () => {
    const promoter = await makePromoter(server);
    const change = (password?: string) =>
      promoter.put('/promoter', { ...promoterFields, iban: 'DE89370400440532013000', password });
    expect(await refusal(change())).toBe('422 password_needed');
    expect(await refusal(change('not the password'))).toBe('422 wrong_password');
    expect((await ok(change(PASSWORD))).iban).toBe('DE89370400440532013000');
    await server.mail.waitFor(promoter.email, /ends in 3000/);
  });

  it('changes its IBAN ten times a day at most, since each change is mailed', async () => {
    const promoter = await makePromoter(server);
    const ibans = ['DE89370400440532013000', promoterFields.iban];
    const change = (count: number) =>
      promoter.put('/promoter', { ...promoterFields, iban: ibans[count % 2], password: PASSWORD });
    for (let count = 0; count < 10; count++) await ok(change(count));
    expect((await change(10)).status).toBe(429);
  });
});
