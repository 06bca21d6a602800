import { describe, expect, it } from 'vitest';

import { makeAccount, newAddress, PASSWORD } from './support/accounts';
import { ok, refusal, type Client } from './support/client';
import { galaFields, makeGala, makePromoter } from './support/galas';
import { listen } from './support/live';
import { inboxOf } from './support/notifications';
import { orderFields, paidOrder, placeOrder } from './support/orders';
import { useServer } from './support/server';
import { mailedToken } from './support/sign-in';
import { PAYER_IBAN } from './support/statements';
import { makeMember } from './support/team';

const server = useServer();

async function makeTeam() {
  const owner = await makePromoter(server);
  const gala = await makeGala(server, owner);
  const manager = await makeMember(server, owner.promoterId, 'manager');
  return { owner, gala, manager, cashier: await makeMember(server, owner.promoterId, 'cashier') };
}

async function join(owner: Client, member: Client & { email: string }, role: string, nthMail = 1) {
  await ok(owner.post('/promoter/team', { email: member.email, role }));
  const token = await mailedToken(server, member.email, '/invite', nthMail);
  return ok(member.post('/invitations/accept', { token }));
}

const galasOf = async (caller: Client, promoterId?: string) =>
  (await ok(caller.get('/galas', promoterId ? { 'promoter-id': promoterId } : {}))).items.map(
    ({ id }: { id: string }) => id,
  );

describe('an invitation to a team', () => {
  it('is all that a member needs to publish a gala for the promoter', async () => {
    const [owner, member] = [await makePromoter(server), await makeAccount(server)];
    expect((await join(owner, member, 'manager')).roles).toEqual(['promoter']);
    await server.mail.waitFor(member.email, /Managers run the galas/);
    // The empty profile of their own that this makes does not take over.
    expect((await ok(member.get('/me/promoters'))).items).toMatchObject([
      { id: owner.promoterId, role: 'manager' },
      { role: 'owner' },
    ]);
    const gala = await ok(member.post('/galas', galaFields(server.clock.now())));
    expect(gala).toMatchObject({ promoterId: owner.promoterId, status: 'published' });
    expect((await ok(owner.get('/promoter/team'))).items).toMatchObject([
      { userId: member.id, role: 'manager', state: 'accepted' },
    ]);
  });

  it('has the role given last, and is not for the owner, a member or another role', async () => {
    const { owner, cashier } = await makeTeam();
    const invite = (email: string, role: string) => owner.post('/promoter/team', { email, role });
    const email = newAddress();
    const { id } = await ok(invite(email, 'manager'));
    expect(await ok(invite(email, 'cashier'))).toMatchObject({ id, role: 'cashier' });
    expect(await refusal(invite(owner.email, 'cashier'))).toBe('409 already_seated');
    expect(await refusal(invite(cashier.email, 'manager'))).toBe('409 already_seated');
    for (const role of ['owner', 'matchmaker']) expect((await invite(email, role)).status).toBe(422);
  });
});

it('a manager edits the profile, but not the bank account, and cancels no gala by saving it', async () => {
  const { owner, gala, manager } = await makeTeam();
  const profile = await ok(manager.get('/promoter'));
  for (const change of [{ iban: PAYER_IBAN }, { accountHolder: 'Someone else' }]) {
    const save = manager.put('/promoter', { ...profile, ...change, password: PASSWORD });
    expect(await refusal(save)).toBe('403 permission_missing');
  }
  const saved = await ok(manager.put('/promoter', { ...profile, terms: 'No glass.' }));
  expect(saved.scannerCode).not.toBe(owner.scannerCode);
  expect(await ok(owner.get('/promoter'))).toMatchObject({ terms: 'No glass.', iban: profile.iban });
  expect(await refusal(manager.put(`/galas/${gala.id}`, { ...gala, status: 'cancelled' }))).toBe(
    '403 permission_missing',
  );
});

it('a manager hears of sales and held seats, and a cashier or a revoked manager does not', async () => {
  const { owner, gala, manager, cashier } = await makeTeam();
  const revoked = await makeMember(server, owner.promoterId, 'manager');
  await ok(owner.delete(`/promoter/team/${revoked.membershipId}`));
  await paidOrder(server, owner, gala);
  await placeOrder(server, gala, { type: 1, qty: gala.ticketTypes[1].capacity });
  await server.sweep();

  const heardBy = async (member: Client) =>
    (await inboxOf(member, 'payment')).map(({ link }) => link.split('/').at(-1)).toSorted();
  for (const member of [owner, manager])
    await expect.poll(() => heardBy(member), { timeout: 60_000 }).toEqual(['boxes', 'holds']);
  expect([await heardBy(cashier), await heardBy(revoked)]).toEqual([[], []]);
});

describe('a cashier', () => {
  it('takes cash and card, gives nothing away and books no transfer', async () => {
    const { gala, cashier } = await makeTeam();
    const sell = (method: string) =>
      cashier.post(`/galas/${gala.id}/sales`, { lines: orderFields(gala).lines, method });
    expect((await ok(sell('card'))).status).toBe('paid');
    expect(await refusal(sell('complimentary'))).toBe('403 till_only');

    const { id, totalCents: amountCents } = await placeOrder(server, gala);
    const pay = (method?: string) => cashier.post(`/orders/${id}/payments`, { amountCents, method });
    expect(await refusal(pay('transfer'))).toBe('403 till_only');
    expect(await ok(pay())).toMatchObject({ status: 'paid', payments: [{ method: 'cash' }] });
  });

  it('sees no takings, drafts, bank account or buyer’s address', async () => {
    const { owner, gala, cashier } = await makeTeam();
    await ok(owner.post('/galas', galaFields(server.clock.now(), { status: 'draft' })));
    const order = await paidOrder(server, owner, gala);
    expect(await galasOf(cashier)).toEqual([gala.id]);
    for (const path of ['/galas', `/galas/${gala.id}/till`])
      expect(JSON.stringify(await ok(cashier.get(path)))).not.toMatch(/revenue|buyerName/);
    expect((await ok(cashier.get('/promoter'))).iban).toBeNull();
    for (const path of [`/orders/${order.id}`, `/galas/${gala.id}/orders/${order.number}`])
      expect(await ok(cashier.get(path))).toMatchObject({ buyerEmail: '', history: [] });
    const own = await placeOrder(cashier, gala, { buyerEmail: cashier.email });
    expect((await ok(cashier.get(`/orders/${own.id}`))).buyerEmail).toBe(cashier.email);
    expect(await refusal(cashier.get(`/live?gala=${gala.id}`))).toBe('403 permission_missing');
  });
});

describe('revoking', () => {
  const openDoor = (scannerCode: string) => server.guest().post('/door/galas', { scannerCode });
  const codeOf = async (member: Client): Promise<string> => (await ok(member.get('/promoter'))).scannerCode;

  it('closes the member’s door, and leaves the others open', async () => {
    const { owner, gala, manager, cashier } = await makeTeam();
    const { tickets } = await paidOrder(server, owner, gala);
    const scannerCode = await codeOf(cashier);
    const scan = (scanId: string) =>
      server
        .guest()
        .post('/door/scans', { scannerCode, eventId: gala.id, ticketCode: tickets[0].code, scanId });
    expect((await ok(scan('1'))).result).toBe('ok');

    await ok(owner.delete(`/promoter/team/${cashier.membershipId}`));
    expect(await refusal(scan('2'))).toBe('401 wrong_scanner_code');
    expect((await cashier.get(`/galas/${gala.id}/till`)).status).toBe(404);
    const others = [owner.scannerCode, await codeOf(manager)];
    for (const code of others) await ok(openDoor(code));

    await ok(owner.post('/promoter/scanner-code'));
    for (const code of others) expect((await openDoor(code)).status).toBe(401);
    await ok(openDoor(await codeOf(manager)));
  });

  it('ends the member’s live feed', async () => {
    const { owner, gala, manager } = await makeTeam();
    const feed = await listen(manager, { query: `?gala=${gala.id}` });
    await feed.waitFor('boxes');
    await ok(owner.delete(`/promoter/team/${manager.membershipId}`));
    await feed.ended;
    expect((await manager.get(`/live?gala=${gala.id}`)).status).toBe(404);
  });
});

it('a promoter in two teams acts for the one that the call names, and has each role only there', async () => {
  const [one, two] = [await makeTeam(), await makeTeam()];
  const member = await makePromoter(server);
  const own = await makeGala(server, member);
  await join(one.owner, member, 'manager');
  await join(two.owner, member, 'cashier', 2);

  expect(await galasOf(member)).toEqual([own.id]);
  expect(await galasOf(member, one.owner.promoterId)).toEqual([one.gala.id]);
  await ok(member.get(`/galas/${one.gala.id}/report`, { 'promoter-id': two.owner.promoterId }));
  expect((await member.get(`/galas/${two.gala.id}/report`)).status).toBe(403);
  const orderIds = [(await placeOrder(server, own)).id, (await placeOrder(server, two.gala)).id];
  expect((await member.post('/orders/cancellations', { orderIds })).status).toBe(403);

  await ok(member.delete(`/me/promoters/${one.owner.promoterId}`));
  expect((await member.get('/galas', { 'promoter-id': one.owner.promoterId })).status).toBe(404);
  expect(await galasOf(member, two.owner.promoterId)).toEqual([two.gala.id]);
});

describe.each([
  ['deleting the account', (who: Client) => ok(who.delete('/me', { password: PASSWORD }))],
  ['removing the role', (who: Client) => ok(who.delete('/me/roles/promoter'))],
])('%s', (_name, leave) => {
  it('takes a member off the team, and leaves the promoter’s galas alone', async () => {
    const { owner, gala, manager, cashier } = await makeTeam();
    const { scannerCode } = await ok(manager.get('/promoter'));
    await leave(manager);
    expect((await ok(owner.get('/promoter/team'))).items).toMatchObject([{ userId: cashier.id }]);
    expect((await server.guest().post('/door/galas', { scannerCode })).status).toBe(401);
    expect((await ok(owner.get(`/galas/${gala.id}`))).status).toBe('published');
  });

  it('ends an owner’s team and its open invitations', async () => {
    const { owner, gala, manager } = await makeTeam();
    const invited = await makeAccount(server);
    await ok(owner.post('/promoter/team', { email: invited.email, role: 'cashier' }));
    const token = await mailedToken(server, invited.email, '/invite');
    await ok(owner.post(`/galas/${gala.id}/cancel`));
    await leave(owner);
    expect((await manager.get(`/galas/${gala.id}`)).status).toBe(404);
    expect(await refusal(invited.post('/invitations/accept', { token }))).toBe('422 link_dead');
  });
});
