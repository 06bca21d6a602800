import {
  account,
  loginInput,
  mailedLink,
  mailedToken,
  refreshInput,
  resetInput,
  resetRequest,
  signedIn,
  signUpInput,
  tokenPair,
} from '../schemas/accounts';
import type { EndpointTable } from './endpoint';

export const authEndpoints = {
  'POST /auth/signup': {
    access: 'public',
    summary: 'Create a free account and sign in',
    body: signUpInput,
    reply: signedIn,
    idempotency: 'none',
  },
  'POST /auth/login': {
    access: 'public',
    summary: 'Sign in',
    body: loginInput,
    reply: signedIn,
    idempotency: 'none',
  },
  'POST /auth/refresh': {
    access: 'public',
    summary: 'Exchange a refresh token for new tokens',
    body: refreshInput,
    reply: tokenPair,
    idempotency: 'none',
  },
  'POST /auth/logout': {
    access: 'account',
    summary: 'End this session',
    reply: 'none',
  },
  'POST /auth/verify': {
    access: 'account',
    summary: 'Confirm an address with its mailed token',
    body: mailedToken,
    reply: account,
  },
  'POST /auth/verify/resend': {
    access: 'account',
    summary: 'Mail the confirmation link again',
    reply: 'accepted',
  },
  'POST /auth/link': {
    access: 'public',
    summary: 'Whether a confirmation or reset link works, or why not; asking uses nothing up',
    body: mailedToken,
    reply: mailedLink,
    idempotency: 'none',
  },
  'POST /auth/reset': {
    access: 'public',
    summary: 'Mail a reset link, if the address has an account',
    body: resetRequest,
    reply: 'accepted',
  },
  'POST /auth/reset/confirm': {
    access: 'public',
    summary: 'Choose a new password and sign in',
    body: resetInput,
    reply: signedIn,
    idempotency: 'none',
  },
} as const satisfies EndpointTable;
