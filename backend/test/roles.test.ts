import { describe, expect, it } from 'vitest';

import { makeAccount, makeOperator } from './support/accounts';
import { makeEntry, makeMatchmaker } from './support/board';
import { ok, refusal, type Client } from './support/client';
import { makeFighter, makeGym } from './support/fighters';
import { makeGala, makePromoter, promoterFields } from './support/galas';
import { addManager } from './support/invitations';
import { paidOrder } from './support/orders';
import { useServer } from './support/server';

const server = useServer();
const remove = (person: Client, role: string) => person.delete(`/me/roles/${role}`);
const add = (person: Client, role: string) => ok(person.post('/me/roles', { role }));

describe('removing a role', () => {
  it('closes its calls at once and makes another role the main one; again, it changes nothing', async () => {
    const person = await makeAccount(server, { roles: ['promoter', 'fighter'] });
    for (let sent = 0; sent < 2; sent++)
      expect(await ok(remove(person, 'promoter'))).toMatchObject({ roles: ['fighter'], mainRole: 'fighter' });
    expect(await refusal(person.get('/galas'))).toBe('403 role_missing');
    expect(await ok(remove(person, 'fighter'))).toMatchObject({ roles: [], mainRole: null });
    expect((await remove(person, 'operator')).status).toBe(404);
  });

  it('waits for a promoter’s coming gala and refunds, and keeps their galas for a return', async () => {
    const promoter = await makePromoter(server);
    const [sold, unsold] = [await makeGala(server, promoter), await makeGala(server, promoter)];
    await ok(promoter.post(`/galas/${unsold.id}/cancel`));
    const order = await paidOrder(server, promoter, sold);
    expect(await refusal(remove(promoter, 'promoter'))).toBe('409 role_has_gala');
    await ok(promoter.post(`/galas/${sold.id}/cancel`));
    expect(await refusal(remove(promoter, 'promoter'))).toBe('409 role_owes_refunds');
    await ok(promoter.post(`/orders/${order.id}/repayments`, { amountCents: order.totalCents }));

    await ok(remove(promoter, 'promoter'));
    await add(promoter, 'promoter');
    expect((await ok(promoter.get('/promoter'))).approved).toBe(true);
    await ok(promoter.get(`/galas/${sold.id}`));
  });

  it('takes an applicant off the operator’s list', async () => {
    const [applicant, operator] = [
      await makeAccount(server, { roles: ['promoter'] }),
      await makeOperator(server),
    ];
    const { id } = await ok(applicant.put('/promoter', promoterFields));
    const waiting = async () => (await ok(operator.get('/operator/promoters'))).items;
    expect(await waiting()).toMatchObject([{ id }]);
    await ok(remove(applicant, 'promoter'));
    expect(await waiting()).toEqual([]);
  });

  it('waits for a fighter’s entry and gym, and keeps the profile', async () => {
    const { id, gym, fighter } = await makeEntry(server, await makeGala(server, await makePromoter(server)));
    expect(await refusal(remove(fighter, 'fighter'))).toBe('409 role_has_entry');
    await ok(gym.post(`/registrations/${id}/withdraw`));
    expect(await refusal(remove(fighter, 'fighter'))).toBe('409 role_has_gym');
    await ok(fighter.put('/fighter', { ...(await ok(fighter.get('/fighter'))), gymId: null }));

    await ok(remove(fighter, 'fighter'));
    await add(fighter, 'fighter');
    expect((await ok(fighter.get('/fighter'))).id).toBe(fighter.fighterId);
  });

  it('leaves no gym with fighters without a manager, also when two leave together', async () => {
    const gym = await makeGym(server);
    await makeFighter(server, { gym });
    expect(await refusal(remove(gym, 'gym_manager'))).toBe('409 gym_needs_manager');
    const managers = [gym, await addManager(server, gym)];
    const answers = await Promise.all(managers.map((manager) => remove(manager, 'gym_manager')));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);

    const gone = managers[answers.findIndex(({ status }) => status === 200)]!;
    await add(gone, 'gym_manager');
    expect((await gone.get(`/gyms/${gym.gymId}/managers`)).status).toBe(404);
  });

  it('closes an empty gym with its only manager', async () => {
    const gym = await makeGym(server);
    await ok(remove(gym, 'gym_manager'));
    expect(await server.ctx.db.selectFrom('gyms').select('id').where('id', '=', gym.gymId).execute()).toEqual(
      [],
    );
  });

  it('takes a matchmaker off the boards', async () => {
    const promoter = await makePromoter(server);
    const gala = await makeGala(server, promoter);
    const matchmaker = await makeMatchmaker(server, gala);
    const team = async () => (await ok(promoter.get(`/galas/${gala.id}/matchmakers`))).items;
    expect(await team()).toHaveLength(1);
    await ok(remove(matchmaker, 'matchmaker'));
    expect(await team()).toEqual([]);
  });
});
