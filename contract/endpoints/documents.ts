import { idParams } from '../schemas/common';
import { billingDetails, orderBilling } from '../schemas/documents';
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
  'GET /orders/:id/billing': {
    access: 'account',
    permission: 'orders.manage',
    summary: 'The company that an order’s invoice is made out to',
    params: idParams,
    headers: secretHeader,
    reply: orderBilling,
  },
  'PUT /orders/:id/billing': {
    access: 'account',
    permission: 'orders.manage',
    summary: 'Name a company for an invoice that is not issued yet',
    params: idParams,
    headers: secretHeader,
    body: billingDetails,
    reply: orderBilling,
  },
  'DELETE /orders/:id/billing': {
    access: 'account',
    permission: 'orders.manage',
    summary: 'Remove the company from an invoice that is not issued yet',
    params: idParams,
    headers: secretHeader,
    reply: orderBilling,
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
    summary: 'A gala’s list as CSV or PDF, its orders or payments as CSV, or its photos or songs as ZIP',
    params: downloadParams,
    reply: 'file',
  },
} as const satisfies EndpointTable;
