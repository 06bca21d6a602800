import { idParams } from '../schemas/common';
import { archiveSizes, downloadParams } from '../schemas/downloads';
import { invoiceQuery, secretHeader } from '../schemas/orders';
import type { EndpointTable } from './endpoint';

export const documentEndpoints = {
  'GET /orders/:id/invoice': {
    access: 'optional',
    permission: 'orders.manage',
    summary: 'A paid order’s invoice, as a PDF',
    params: idParams,
    query: invoiceQuery,
    headers: secretHeader,
    reply: 'file',
  },
  'GET /orders/:id/credit-note': {
    access: 'optional',
    permission: 'orders.manage',
    summary: 'A credit note for each refund and each reversed invoice, in one PDF',
    params: idParams,
    headers: secretHeader,
    reply: 'file',
  },
  'GET /galas/:id/downloads': {
    access: ['promoter'],
    permission: 'reports.read',
    summary: 'How many photos and walk-out songs a gala has to download',
    params: idParams,
    reply: archiveSizes,
  },
  'GET /galas/:id/downloads/:name': {
    access: ['promoter'],
    permission: 'reports.read',
    summary: 'A gala’s list as CSV or PDF, or its photos or songs as ZIP',
    params: downloadParams,
    reply: 'file',
  },
} as const satisfies EndpointTable;
