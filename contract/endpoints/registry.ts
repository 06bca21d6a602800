import {
  banInput,
  banParams,
  banTerms,
  licenceParams,
  passportInput,
  REGISTRY_FILE_MB,
  registryEntry,
  registryImport,
  registryParams,
  registryStatus,
  resultParams,
  resultTerms,
} from '../schemas/registry';
import type { EndpointTable } from './endpoint';

export const registryEndpoints = {
  'GET /operator/registry': {
    access: 'operator',
    summary: 'When the registry last changed',
    reply: registryStatus,
  },
  'POST /operator/registry/:kind': {
    access: 'operator',
    summary: 'Import a CSV or XLSX file of passports, bans or results, as the request body',
    params: registryParams,
    uploadBytes: REGISTRY_FILE_MB * 1024 * 1024,
    reply: registryImport,
  },
  'GET /operator/passports/:licenceNumber': {
    access: 'operator',
    summary: 'One passport with its open bans and its results',
    params: licenceParams,
    reply: registryEntry,
  },
  'POST /operator/passports': {
    access: 'operator',
    summary: 'Add or change one passport',
    body: passportInput,
    reply: registryEntry,
  },
  'POST /operator/bans': {
    access: 'operator',
    summary: 'Add or change one ban',
    body: banInput,
    reply: registryEntry,
  },
  'PUT /operator/passports/:licenceNumber/bans/:from': {
    access: 'operator',
    summary: 'Correct a ban, also its first day',
    params: banParams,
    body: banTerms,
    reply: registryEntry,
  },
  'DELETE /operator/passports/:licenceNumber/bans/:from': {
    access: 'operator',
    summary: 'Lift a ban',
    params: banParams,
    reply: registryEntry,
  },
  'PUT /operator/passports/:licenceNumber/results/:id': {
    access: 'operator',
    summary: 'Correct an official result',
    params: resultParams,
    body: resultTerms,
    reply: registryEntry,
  },
  'DELETE /operator/passports/:licenceNumber/results/:id': {
    access: 'operator',
    summary: 'Delete an official result',
    params: resultParams,
    reply: registryEntry,
  },
  'DELETE /operator/passports/:licenceNumber/claim': {
    access: 'operator',
    summary: 'Take a passport from the account that claimed it',
    params: licenceParams,
    reply: registryEntry,
  },
} as const satisfies EndpointTable;
