import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { makeAccount } from './support/accounts';
import { ok, refusal } from './support/client';
import { backdateGala, editGala, galaFields, makeGala, makePromoter, promoterFields } from './support/galas';
import { useServer } from './support/server';

const server = useServer();
const ids = (page) => page.items.map(({ id }) => id);

describe('saving a gala', () => {
  it('accepts what it gave, and keeps the order of the ticket types', async () => {
    const promoter = await makePromoter(server);
    const gala = await makeGala(server, promoter);
    const [standing, ringside] = gala.ticketTypes;
    const saved = await ok(
      editGala(promoter, gala.id, {
        ticketTypes: [ringside, { name: 'Table', priceCents: 40000, capacity: 8 }, standing],
      }),
    );
    expect(saved.version).toBe(gala.version + 1);
    expect(saved.ticketTypes.map(({ name }) => name)).toEqual(['Ringside', 'Table', 'Standing']);
    expect(saved.ticketTypes[0].id).toBe(ringside.id);
  });

  it('lets one of two saves of the same version through', async () => {
    const promoter = await makePromoter(server);
    const gala = await makeGala(server, promoter);
    const answers = await Promise.all(
      ['One', 'Two'].map((name) => promoter.put(`/galas/${gala.id}`, { ...gala, name })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('changes nothing when one part is refused', async () => {
    const promoter = await makePromoter(server);
    const [gala, other] = [await makeGala(server, promoter), await makeGala(server, promoter)];
    const foreign = editGala(promoter, gala.id, { name: 'Renamed', ticketTypes: other.ticketTypes });
    expect(await refusal(foreign)).toBe('422 unknown_ticket_type');
    expect(await refusal(editGala(promoter, gala.id, { ticketTypes: [], timeZone: 'Mars/Olympus' }))).toBe(
      '422 unknown_time_zone',
    );
    expect(await ok(promoter.get(`/galas/${gala.id}`))).toEqual(gala);
  });

  it('reads a time without an offset as the venue’s, and refuses one that the clocks skip', async () => {
    const promoter = await makePromoter(server);
    const gala = await makeGala(server, promoter, { startsAt: '2090-07-01T19:30', timeZone: 'Asia/Tokyo' });
    expect(gala).toMatchObject({
      startsAt: '2090-07-01T10:30:00.000Z',
      startsAtLocal: '2090-07-01T19:30:00',
    });
    const skipped = galaFields(new Date(), { startsAt: '2031-03-30T02:30:00' });
    expect(await refusal(promoter.post('/galas', skipped))).toBe('422 time_skipped');
  });

  it('names each bad field in the account’s language', async () => {
    const promoter = await makePromoter(server, { language: 'nl' });
    const { status, body } = await promoter.post(
      '/galas',
      galaFields(new Date(), {
        name: ' ',
        city: 'a\0',
        commissionPercent: 51,
        ticketTypes: [{ name: 'A', priceCents: -1, capacity: 1 }],
      }),
    );
    expect(status).toBe(422);
    expect(body.fields).toEqual({
      name: 'Vul dit in.',
      city: 'Dit bevat een teken dat niet kan worden opgeslagen.',
      commissionPercent: 'Het maximum is 50.',
      'ticketTypes.0.priceCents': 'Het minimum is 0.',
    });
  });

  it.each(['UK', 'EU', 'YU', 'QQ'])('refuses %s, which is no ISO country code', async (country) => {
    const promoter = await makePromoter(server);
    expect(await refusal(promoter.post('/galas', galaFields(new Date(), { country })))).toBe(
      '422 unknown_country',
    );
  });

  it('takes 50 ticket types and refuses 51', async () => {
    const promoter = await makePromoter(server);
    const types = (length) =>
      Array.from({ length }, (_, row) => ({ name: `Row ${row}`, priceCents: 100, capacity: 1 }));
    expect((await makeGala(server, promoter, { ticketTypes: types(50) })).ticketTypes).toHaveLength(50);
    expect(await refusal(promoter.post('/galas', galaFields(new Date(), { ticketTypes: types(51) })))).toBe(
      '422 bad_input',
    );
  });
});

describe('publishing', () => {
  it('needs a verified address, an IBAN and approval, while a draft needs none', async () => {
    const publish = (person) => refusal(person.post('/galas', galaFields(server.clock.now())));
    expect(await publish(await makeAccount(server, { roles: ['promoter'], verified: false }))).toBe(
      '403 unverified',
    );

    const promoter = await makeAccount(server, { roles: ['promoter'] });
    expect(await publish(promoter)).toBe('403 profile_incomplete');
    await ok(promoter.put('/promoter', promoterFields));
    expect(await publish(promoter)).toBe('403 not_approved');

    const draft = await makeGala(server, promoter, { status: 'draft' });
    expect(ids(await ok(promoter.get('/galas')))).toEqual([draft.id]);
    expect(await refusal(server.guest().get(`/events/${draft.id}`))).toBe('404 not_found');
  });
});

describe('browsing without an account', () => {
  it('lists upcoming published galas by date and category, a page at a time', async () => {
    const promoter = await makePromoter(server);
    const inDays = (days, changes = {}) =>
      makeGala(server, promoter, {
        categories: ['grappling'],
        startsAt: addDays(server.clock.now(), days).toISOString(),
        ...changes,
      });
    const [third, first, second] = [
      await inDays(9),
      await inDays(3),
      await inDays(6, { ticketsOnSale: false }),
    ];
    await backdateGala(server, await inDays(2), 48);
    await inDays(4, { status: 'draft' });
    await ok(promoter.post(`/galas/${(await inDays(5)).id}/cancel`));

    const guest = server.guest();
    const page = await ok(guest.get('/events?category=grappling&limit=2'));
    expect(page.items).toMatchObject([
      { id: first.id, ticketsOnSale: true, fromPriceCents: 3000 },
      { id: second.id, ticketsOnSale: false },
    ]);
    const rest = await ok(guest.get(`/events?category=grappling&limit=2&cursor=${page.next}`));
    expect([ids(rest), rest.next]).toEqual([[third.id], null]);
    expect((await ok(guest.get('/events?category='))).items.length).toBeGreaterThanOrEqual(3);
  });

  it('refuses a page over 200 and a made-up cursor', async () => {
    expect(await refusal(server.guest().get('/events?limit=201'))).toBe('422 bad_input');
    expect(
      await refusal(server.guest().get(`/events?cursor=${Buffer.from('a\nb').toString('base64url')}`)),
    ).toBe('422 bad_cursor');
  });

  it('shows what remains of each visible type, and nothing of the promoter’s bank or door', async () => {
    const promoter = await makePromoter(server);
    const gala = await makeGala(server, promoter, {
      ticketTypes: [
        { name: 'Standing', priceCents: 3000, capacity: 100 },
        { name: 'Crew', priceCents: 0, capacity: 5, hidden: true },
      ],
    });
    const event = await ok(server.guest().get(`/events/${gala.id}`));
    expect(event.ticketTypes).toMatchObject([{ name: 'Standing', remaining: 100 }]);
    expect(JSON.stringify(event)).not.toMatch(new RegExp(`${promoter.scannerCode}|${promoterFields.iban}`));
  });

  it('shows a gala as finished 24 hours after its start', async () => {
    const gala = await makeGala(server, await makePromoter(server));
    const seen = () => ok(server.guest().get(`/events/${gala.id}`));
    server.clock.set(gala.startsAt);
    expect(await seen()).toMatchObject({ status: 'published', past: true, ticketsOnSale: false });
    server.clock.advance({ hours: 24 });
    expect((await seen()).status).toBe('finished');
  });
});
