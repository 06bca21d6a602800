import { layoutQuery, statementPreview } from '../schemas/bank-layouts';
import { idParams, pageOf, pageQuery } from '../schemas/common';
import { bankCredit, creditAssignment, importOutcome, STATEMENT_MEGABYTES } from '../schemas/statements';
import type { EndpointTable } from './endpoint';

export const statementEndpoints = {
  'POST /promoter/statements': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'Import a statement, sent as the request body: CAMT, a ZIP of CAMT files, CSV or XLSX',
    query: layoutQuery,
    uploadBytes: STATEMENT_MEGABYTES * 2 ** 20,
    reply: importOutcome,
  },
  'POST /promoter/statements/preview': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'How a statement would be read, without importing it',
    query: layoutQuery,
    uploadBytes: STATEMENT_MEGABYTES * 2 ** 20,
    reply: statementPreview,
    idempotency: 'none',
  },
  'GET /promoter/credits': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'Bank credits that wait for review',
    query: pageQuery,
    reply: pageOf(bankCredit),
  },
  'POST /promoter/credits/:id/assign': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'Let a credit pay an order',
    params: idParams,
    body: creditAssignment,
    reply: bankCredit,
  },
  'POST /promoter/credits/:id/dismiss': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'Take a credit off the review list',
    params: idParams,
    reply: bankCredit,
  },
} as const satisfies EndpointTable;
