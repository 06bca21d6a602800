import { idParams, pageOf, pageQuery } from '../schemas/common';
import { certificationInput, gym, gymInput, gymListing, gymSearch } from '../schemas/gyms';
import type { EndpointTable } from './endpoint';

export const gymEndpoints = {
  'GET /gyms': {
    access: ['fighter'],
    summary: 'Find a gym to join, by name',
    query: gymSearch,
    reply: pageOf(gymListing),
  },
  'POST /gyms': {
    access: ['gym_manager'],
    summary: 'Create a gym, as its first manager',
    body: gymInput,
    reply: gym,
  },
  'GET /me/gyms': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'The gyms that the account manages',
    query: pageQuery,
    reply: pageOf(gym),
  },
  'GET /gyms/:id': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'A gym with its certification',
    params: idParams,
    reply: gym,
  },
  'PUT /gyms/:id': {
    access: ['gym_manager'],
    permission: 'gym.manage',
    summary: 'Save a gym’s profile',
    params: idParams,
    body: gymInput,
    versionOf: 'gym',
    reply: gym,
  },
  'GET /operator/gyms': {
    access: 'operator',
    summary: 'Find a gym to certify, by name',
    query: gymSearch,
    reply: pageOf(gym),
  },
  'PUT /operator/gyms/:id/certification': {
    access: 'operator',
    summary: 'Set the last day of a gym’s certification',
    params: idParams,
    body: certificationInput,
    versionOf: 'gym',
    reply: gym,
  },
} as const satisfies EndpointTable;
