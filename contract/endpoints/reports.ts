import { idParams, pageOf, pageQuery } from '../schemas/common';
import {
  commissionBalance,
  galaGymParams,
  galaReport,
  gymCommission,
  gymGalaParams,
  payoutInput,
  payoutParams,
} from '../schemas/reports';
import type { EndpointTable } from './endpoint';

export const reportEndpoints = {
  'GET /galas/:id/report': {
    access: ['promoter'],
    permission: 'reports.read',
    summary: 'A gala’s sales by day, fighter and gym, with their VAT and how they were paid',
    params: idParams,
    reply: galaReport,
  },
  'GET /galas/:id/commission/:gymId/statement': {
    access: ['promoter'],
    permission: 'reports.read',
    summary: 'The statement of a gym’s commission, as a PDF',
    params: galaGymParams,
    reply: 'file',
  },
  'POST /galas/:id/commission/:gymId/payouts': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'Mark a gym’s outstanding commission as paid',
    params: galaGymParams,
    body: payoutInput,
    reply: commissionBalance,
  },
  'POST /galas/:id/commission/:gymId/payouts/:payoutId/undo': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'Undo a commission’s paid mark',
    params: payoutParams,
    reply: commissionBalance,
  },
  'GET /gyms/:id/commission': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'A gym’s ticket commission per gala',
    params: idParams,
    query: pageQuery,
    reply: pageOf(gymCommission),
  },
  'GET /gyms/:id/commission/:eventId/statement': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'The statement of a gym’s commission at one gala, as a PDF',
    params: gymGalaParams,
    reply: 'file',
  },
} as const satisfies EndpointTable;
