import { pageOf, pageQuery } from '../schemas/common';
import { doorSignIn, orderTicketParams, scanInput, scanOutcome } from '../schemas/door';
import { eventFacts } from '../schemas/events';
import { promoterProfile } from '../schemas/promoters';
import type { EndpointTable } from './endpoint';

export const doorEndpoints = {
  'POST /door/galas': {
    access: 'public',
    summary: 'The running and coming galas that a scanner code opens',
    query: pageQuery,
    body: doorSignIn,
    reply: pageOf(eventFacts),
    idempotency: 'none',
  },
  'POST /door/scans': {
    access: 'public',
    summary: 'Scan a ticket at the door',
    body: scanInput,
    reply: scanOutcome,
  },
  'POST /orders/:id/tickets/:ticketId/admit': {
    access: ['promoter'],
    permission: 'door.scan',
    summary: 'Let a ticket in without its code',
    params: orderTicketParams,
    reply: scanOutcome,
  },
  'POST /promoter/scanner-code': {
    access: ['promoter'],
    permission: 'door.manage',
    summary: 'Replace the scanner code',
    reply: promoterProfile,
  },
} as const satisfies EndpointTable;
