import { layoutQuery, statementPreview } from '../schemas/bank-layouts';
import { importOutcome, STATEMENT_MEGABYTES } from '../schemas/statements';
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
} as const satisfies EndpointTable;
