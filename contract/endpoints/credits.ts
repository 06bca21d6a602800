import { idParams, pageOf } from '../schemas/common';
import {
  bankCredit,
  creditAssignment,
  creditsQuery,
  listedCredit,
  reopenInput,
  takeBackInput,
} from '../schemas/statements';
import type { EndpointTable } from './endpoint';

export const creditEndpoints = {
  'GET /promoter/credits': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'Bank credits that wait for review, with suggestions, or those that were dealt with',
    query: creditsQuery,
    reply: pageOf(listedCredit),
  },
  'POST /promoter/credits/:id/assign': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'Let a credit, or a part of it, pay an order',
    params: idParams,
    body: creditAssignment,
    reply: bankCredit,
  },
  'POST /promoter/credits/:id/dismiss': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'Take a credit off the review list. For a possible duplicate, this says that it is one',
    params: idParams,
    reply: bankCredit,
  },
  'POST /promoter/credits/:id/separate': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'Book a possible duplicate as a transfer of its own',
    params: idParams,
    reply: bankCredit,
  },
  'POST /promoter/credits/:id/take-back': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'Name the credit that the bank took back with this debit, which reverses its payments',
    params: idParams,
    body: takeBackInput,
    reply: bankCredit,
  },
  'POST /promoter/credits/:id/reopen': {
    access: ['promoter'],
    permission: 'orders.manage',
    summary: 'Undo an assignment, a dismissal or a taking back, and review the credit again',
    params: idParams,
    body: reopenInput,
    reply: bankCredit,
  },
} as const satisfies EndpointTable;
