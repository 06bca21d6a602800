import {
  account,
  accountChanges,
  currentPassword,
  device,
  emailChange,
  emailChangeCancel,
  passwordChange,
  roleInput,
} from '../schemas/accounts';
import { idParams, pageOf, pageQuery } from '../schemas/common';
import type { EndpointTable } from './endpoint';

export const accountEndpoints = {
  'GET /me': {
    access: 'account',
    summary: 'The signed-in account',
    reply: account,
  },
  'PATCH /me': {
    access: 'account',
    summary: 'Change the name, language or main role',
    body: accountChanges,
    reply: account,
  },
  'DELETE /me': {
    access: 'account',
    summary: 'Delete the account',
    body: currentPassword,
    reply: 'none',
  },
  'POST /me/roles': {
    access: 'account',
    summary: 'Take a role',
    body: roleInput,
    reply: account,
  },
  'DELETE /me/roles/:role': {
    access: 'account',
    summary: 'Give up a role, with its places in gyms or on boards; 409 while others count on it',
    params: roleInput,
    reply: account,
  },
  'POST /me/password': {
    access: 'account',
    summary: 'Change the password, and end every other session and any change of address',
    body: passwordChange,
    reply: 'none',
  },
  'POST /me/email': {
    access: 'account',
    summary: 'Mail a confirmation link to a new address',
    body: emailChange,
    reply: account,
  },
  'POST /me/email/cancel': {
    access: 'account',
    summary: 'Cancel a change of address that has not been confirmed',
    body: emailChangeCancel,
    reply: account,
  },
  'GET /me/devices': {
    access: 'account',
    summary: 'Where the account is signed in',
    query: pageQuery,
    reply: pageOf(device),
  },
  'DELETE /me/devices': {
    access: 'account',
    summary: 'Sign out everywhere else',
    reply: 'none',
  },
  'DELETE /me/devices/:id': {
    access: 'account',
    summary: 'Sign one device out',
    params: idParams,
    reply: 'none',
  },
} as const satisfies EndpointTable;
