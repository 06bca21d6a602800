import { account, mailedToken } from '../schemas/accounts';
import { idParams, pageOf, pageQuery } from '../schemas/common';
import {
  invitation,
  invitationInput,
  managerEmailChanges,
  managerEmailPrefs,
  membership,
  membershipParams,
} from '../schemas/invitations';
import type { EndpointTable } from './endpoint';

export const invitationEndpoints = {
  'GET /galas/:id/matchmakers': {
    access: ['promoter'],
    summary: 'The invited and accepted matchmakers',
    params: idParams,
    query: pageQuery,
    reply: pageOf(membership),
  },
  'POST /galas/:id/matchmakers': {
    access: ['promoter'],
    summary: 'Invite a matchmaker by e-mail',
    params: idParams,
    body: invitationInput,
    reply: membership,
  },
  'DELETE /galas/:id/matchmakers/:membershipId': {
    access: ['promoter'],
    summary: 'Revoke a matchmaker or their invitation',
    params: membershipParams,
    reply: membership,
  },
  'GET /gyms/:id/managers': {
    access: ['gym_manager'],
    summary: 'The invited and accepted managers',
    params: idParams,
    query: pageQuery,
    reply: pageOf(membership),
  },
  'POST /gyms/:id/managers': {
    access: ['gym_manager'],
    summary: 'Invite a manager by e-mail',
    params: idParams,
    body: invitationInput,
    reply: membership,
  },
  'DELETE /gyms/:id/managers/:membershipId': {
    access: ['gym_manager'],
    summary: 'Revoke a manager or their invitation',
    params: membershipParams,
    reply: membership,
  },
  'POST /invitations/preview': {
    access: 'account',
    summary: 'What an invitation is for, without using it',
    body: mailedToken,
    reply: invitation,
    idempotency: 'none',
  },
  'POST /invitations/accept': {
    access: 'account',
    summary: 'Accept an invitation and get its role',
    body: mailedToken,
    reply: account,
  },
  'GET /gyms/:id/email-prefs': {
    access: ['gym_manager'],
    summary: 'Which invitation e-mails this manager gets',
    params: idParams,
    reply: managerEmailPrefs,
  },
  'PUT /gyms/:id/email-prefs': {
    access: ['gym_manager'],
    summary: 'Choose one’s invitation e-mails',
    params: idParams,
    body: managerEmailChanges,
    reply: managerEmailPrefs,
  },
} as const satisfies EndpointTable;
