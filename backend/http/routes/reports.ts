import type { FastifyReply } from 'fastify';

import { writeCommissionStatement } from '../../documents/commission-pdf';
import { ownGala } from '../../policies/galas';
import { mustManageGym } from '../../policies/gyms';
import { makeDocument } from '../../services/downloads/make-document';
import { readCommissionStatement } from '../../services/reports/commission-statement';
import { readReport } from '../../services/reports/gala-report';
import { listCommission } from '../../services/reports/gym-commission';
import { recordPayout, undoPayout, type GymAtGala } from '../../services/reports/payouts';
import { actorOf, contextOf, languageOf } from '../access';
import type { Routes } from '../api';
import { sendDocument } from '../files';
import { route } from '../route';

export const reportRoutes: Routes = (api, ctx) => {
  async function sendStatement(reply: FastifyReply, of: GymAtGala): Promise<void> {
    const statement = await readCommissionStatement(ctx, of);
    return sendDocument(reply, 'commission.pdf', (reader) =>
      makeDocument(ctx, reader, writeCommissionStatement(statement, languageOf(reply.request))),
    );
  }

  route(api, 'GET /galas/:id/report', async (request) =>
    readReport(ctx, (await ownGala(ctx, actorOf(request), request.params.id)).id),
  );

  route(api, 'GET /galas/:id/commission/:gymId/statement', async (request, reply) => {
    const { id: eventId, gymId } = request.params;
    await ownGala(ctx, actorOf(request), eventId);
    return sendStatement(reply, { eventId, gymId });
  });

  route(api, 'POST /galas/:id/commission/:gymId/payouts', async (request) => {
    const { id: eventId, gymId } = request.params;
    await ownGala(ctx, actorOf(request), eventId);
    return recordPayout(contextOf(request), { eventId, gymId }, request.body);
  });

  route(api, 'POST /galas/:id/commission/:gymId/payouts/:payoutId/undo', async (request) => {
    const { id: eventId, gymId, payoutId } = request.params;
    await ownGala(ctx, actorOf(request), eventId);
    return undoPayout(contextOf(request), { eventId, gymId }, payoutId);
  });

  route(api, 'GET /gyms/:id/commission', async (request) => {
    await mustManageGym(ctx, actorOf(request), request.params.id);
    return listCommission(ctx, request.params.id, request.query);
  });

  route(api, 'GET /gyms/:id/commission/:eventId/statement', async (request, reply) => {
    const { id: gymId, eventId } = request.params;
    await mustManageGym(ctx, actorOf(request), gymId);
    return sendStatement(reply, { eventId, gymId });
  });
};
