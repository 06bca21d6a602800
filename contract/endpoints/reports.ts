import { idParams, pageOf, pageQuery } from '../schemas/common';
import { galaReport, gymCommission } from '../schemas/reports';
import type { EndpointTable } from './endpoint';

export const reportEndpoints = {
  'GET /galas/:id/report': {
    access: ['promoter'],
    permission: 'reports.read',
    summary: 'A gala’s sales by day, fighter and gym',
    params: idParams,
    reply: galaReport,
  },
  'GET /gyms/:id/commission': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'A gym’s ticket commission per gala',
    params: idParams,
    query: pageQuery,
    reply: pageOf(gymCommission),
  },
} as const satisfies EndpointTable;
