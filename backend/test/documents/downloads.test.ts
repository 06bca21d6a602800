import { rm } from 'node:fs/promises';
import { basename } from 'node:path';

import { ageOn } from '@csm/contract/rules/age';
import { describe, expect, it } from 'vitest';

import { uploadPath } from '../../services/uploads/store-upload';
import { makeEntry, silentMp3 } from '../support/board';
import { ok, refusal } from '../support/client';
import { filesOf, pagesOf, rowsOf, textOf } from '../support/documents';
import { addBan, addPhoto, gymFields, makeFighter, makeGym } from '../support/fighters';
import { makeGala, makePromoter } from '../support/galas';
import { placeOrder } from '../support/orders';
import { useServer } from '../support/server';
import { useShop } from '../support/shop';

const server = useServer();
const shop = useShop(server);

const get = (name: string, { promoter, gala } = shop) => promoter.get(`/galas/${gala.id}/downloads/${name}`);
const listOf = async (name: string) => rowsOf(await ok(get(`${name}.csv`)));

async function enter(traits = {}, gymName = 'Dockside Gym', gala = shop.gala) {
  const gym = await makeGym(server, { name: gymName });
  return makeEntry(server, gala, {
    gym,
    fighter: await makeFighter(server, { gym, ...traits }),
    weightKg: 70.2,
  });
}

describe('the attendance list', () => {
  it('has the valid tickets by name with their scanned state, and no code or address', async () => {
    const sell = (buyerName: string, qty = 1) => shop.sell({ buyerName, qty });
    const [zoe, cagri] = [await sell('Zoë Vos', 2), await sell('Çağrı Müller')];
    await sell('bram Kok');
    await shop.place({ buyerName: 'Not Paid' });
    await ok(shop.act(await sell('Called Off'), 'cancel'));
    await ok(shop.act(zoe, 'refund', { amountCents: 3000, ticketIds: [zoe.tickets[0].id] }));
    await ok(
      shop.promoter.post(`/galas/${shop.gala.id}/sales`, {
        lines: [{ ticketTypeId: shop.gala.ticketTypes[1].id, qty: 1 }],
        method: 'cash',
      }),
    );
    const scan = { scannerCode: shop.promoter.scannerCode, eventId: shop.gala.id, scanId: 'first' };
    await ok(server.guest().post('/door/scans', { ...scan, ticketCode: cagri.tickets[0].code }));

    const rows = await listOf('attendance');
    expect(rows.map((row) => [row.Name, row.Ticket, row['Ticket type'], row.Scanned])).toEqual([
      ['bram Kok', '1', 'Standing', 'No'],
      ['Çağrı Müller', '1', 'Standing', 'Yes'],
      ['Zoë Vos', '2', 'Standing', 'No'],
      ['', '1', 'Ringside', 'No'],
    ]);
    expect(rows[1]!['Scanned at']).toMatch(/^\d{4}-\d\d-\d\d \d\d:\d\d$/);
    expect(rows).toHaveLength((await ok(shop.promoter.get(`/galas/${shop.gala.id}/report`))).tickets);
    const printed = await textOf(await ok(get('attendance.pdf')));
    expect(printed).toMatch(/bram Kok .*Çağrı Müller \S+ 1 Standing ☒ Zoë Vos \S+ 1 Standing ☐/);
    expect(printed + JSON.stringify(rows)).not.toMatch(new RegExp(`@|${cagri.tickets[0].shortCode}`));
  });

  it('prints an order’s tickets of one type in one row, with a box to tick for each', async () => {
    const lines = [3, 1].map((qty, type) => ({ ticketTypeId: shop.gala.ticketTypes[type].id, qty }));
    const order = await shop.sell({ buyerName: 'Ada Veen', lines });
    await ok(shop.act(order, `tickets/${order.tickets[1].id}/admit`));

    expect(await textOf(await ok(get('attendance.pdf')))).toContain(
      `Ada Veen ${order.number} 3 Standing ☐ ☒ ☐ Ada Veen ${order.number} 1 Ringside ☐`,
    );
  });

  it('stays whole and in order over many batches and pages', async () => {
    const gala = await makeGala(server, shop.promoter, {
      ticketTypes: [{ name: 'Free', priceCents: 0, capacity: 300 }],
    });
    const names = Array.from({ length: 260 }, (_, index) => `Guest ${100 + ((index * 7) % 260)}`);
    await Promise.all(names.map((buyerName) => placeOrder(server, gala, { buyerName, qty: 1 })));

    expect(rowsOf(await ok(get('attendance.csv', { ...shop, gala }))).map((row) => row.Name)).toEqual(
      names.toSorted(),
    );
    const pages = await pagesOf(await ok(get('attendance.pdf', { ...shop, gala })));
    expect(pages.join().match(/Guest \d+/g)).toEqual(names.toSorted());
    expect(pages.length).toBeGreaterThan(5);
    expect(pages.filter((page) => !page.includes('Name Order Ticket'))).toEqual([]);
  });
});

describe('the lists of gyms and fighters', () => {
  it('show an age and a block, but no birth date, reason or address of a fighter', async () => {
    const { fighter } = await enter({ firstName: 'Ada' });
    await enter({ firstName: 'Bo' });
    await addBan(server, fighter);
    const age = String(ageOn(fighter.fields.birthDate, shop.gala.startsAtLocal.slice(0, 10)));
    const rows = await listOf('fighters');
    expect(rows).toMatchObject([
      { Name: 'Ada Stolwijk', Gym: 'Dockside Gym', Age: age, 'Weight (kg)': '70.2', Blocked: 'Yes' },
      { Name: 'Bo Stolwijk', Blocked: 'No' },
    ]);
    const printed = await textOf(await ok(get('fighters.pdf')));
    expect(printed).toContain(`Ada Stolwijk Dockside Gym Female ${age} Kickboxing C class 70.2 Entered Yes`);
    expect(printed + JSON.stringify(rows)).not.toMatch(/1999|Knockout|medical|@/i);
  });

  it('agree with the report after a refund, a cancellation and a withdrawal', async () => {
    const [stays, leaves] = [
      await enter({ firstName: 'Ada' }, 'Alpha'),
      await enter({ firstName: 'Bo' }, 'Beta'),
    ];
    const silent = await enter({ firstName: 'Cas' }, 'Gamma');
    await ok(shop.act(await shop.sell({ fighterLinkCode: stays.linkCode }), 'refund', { amountCents: 2000 }));
    await ok(shop.act(await shop.sell({ fighterLinkCode: silent.linkCode }), 'cancel'));
    await shop.sell({ fighterLinkCode: leaves.linkCode, qty: 1 });
    for (const { gym, id } of [leaves, silent]) await ok(gym.post(`/registrations/${id}/withdraw`));

    expect(await listOf('gyms')).toMatchObject([
      { Gym: 'Alpha', Fighters: '1', Tickets: '2', 'Revenue (EUR)': '40.00', 'Commission (EUR)': '4.00' },
      { Gym: 'Beta', Fighters: '0', Tickets: '1', 'Revenue (EUR)': '30.00', 'Commission (EUR)': '3.00' },
    ]);
    expect(await listOf('fighters')).toMatchObject([
      { Name: 'Ada Stolwijk', Status: 'Entered', 'Revenue (EUR)': '40.00' },
      { Name: 'Bo Stolwijk', Status: 'Withdrawn', 'Revenue (EUR)': '30.00' },
    ]);
    expect(await textOf(await ok(get('gyms.pdf')))).toContain('desk@example.org 1 2 40.00 4.00');
    expect(await ok(shop.promoter.get(`/galas/${shop.gala.id}/report`))).toMatchObject({
      revenueCents: 7000,
      commissionCents: 700,
    });
  });

  it('give a gym’s address as its owner writes it', async () => {
    const { gym } = await enter();
    await ok(gym.put(`/gyms/${gym.gymId}`, { ...gymFields, contactEmail: 'kasse@müller.de' }));
    expect(await textOf(await ok(get('gyms.pdf')))).toContain('kasse@müller.de');
  });

  it('open in Dutch Excel: a byte order mark, semicolons and a decimal comma', async () => {
    const promoter = await makePromoter(server, { language: 'nl' });
    const gala = await makeGala(server, promoter);
    await enter({ firstName: 'Çağrı', lastName: 'Müller' }, '=1+1', gala);
    const { body, headers } = await get('fighters.csv', { ...shop, promoter, gala });
    expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
    expect(body.toString()).toMatch(/^\uFEFFNaam;Gym;.*\r\nÇağrı Müller;'=1\+1;.*;70,2;.*;0,00\r\n$/);
  });
});

describe('the archives', () => {
  it('hold the files of fighters on the board, under safe and distinct names', async () => {
    const entries = [
      await enter({ firstName: 'Zoë' }, 'Ring'),
      await enter({ firstName: 'ZOE' }, 'Ring'),
      await enter({ firstName: '../Con.' }, 'A/B: "C"'),
      await enter({ firstName: 'Gone' }),
    ];
    for (const { id, fighter } of entries) {
      await addPhoto(fighter);
      await ok(fighter.post(`/registrations/${id}/song`, silentMp3()));
    }
    await ok(entries[3].gym.post(`/registrations/${entries[3].id}/withdraw`));

    const stems = ['Zoë Stolwijk - Ring', 'ZOE Stolwijk - Ring (2)', 'Con Stolwijk - A B C'];
    expect(Object.keys(filesOf(await ok(get('photos.zip'))))).toEqual(stems.map((stem) => `${stem}.jpg`));
    expect(filesOf(await ok(get('songs.zip')))).toEqual(
      Object.fromEntries(stems.map((stem) => [`${stem}.mp3`, new Uint8Array(silentMp3())])),
    );
    expect(await ok(shop.promoter.get(`/galas/${shop.gala.id}/downloads`))).toEqual({ photos: 3, songs: 3 });
  });

  it('fail as a whole when a file is gone from the disk, and the server goes on', async () => {
    await rm(uploadPath(server.ctx, basename(await addPhoto((await enter()).fighter))));
    await expect(ok(get('photos.zip'))).rejects.toThrow();
    expect(filesOf(await ok(get('songs.zip')))).toEqual({});
  });
});

it('a gala without entries or sales has lists with only their titles, and no other download exists', async () => {
  expect(await listOf('gyms')).toEqual([]);
  expect(await textOf(await ok(get('attendance.pdf')))).toMatch(
    /Attendance list Harbour Fight Night .* Scanned$/,
  );
  expect(await refusal(get('photos.csv'))).toBe('404 not_found');
});
