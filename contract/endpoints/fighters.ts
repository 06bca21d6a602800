import { idParams, pageOf, pageQuery } from '../schemas/common';
import { fighterInput, fighterProfile, passportStatus } from '../schemas/fighters';
import { fightRecord, recordInput } from '../schemas/records';
import { PICTURE_BYTES, storedPicture, uploadParams } from '../schemas/uploads';
import type { EndpointTable } from './endpoint';

export const fighterEndpoints = {
  'GET /fighter': {
    access: ['fighter'],
    summary: 'The fighter’s own profile, or null before its first save',
    reply: fighterProfile.nullable(),
  },
  'PUT /fighter': {
    access: ['fighter'],
    summary: 'Save the fighter’s profile',
    body: fighterInput,
    versionOf: 'fighter',
    reply: fighterProfile,
  },
  'GET /fighter/passport': {
    access: ['fighter'],
    summary: 'Licence, medical status and bans',
    reply: passportStatus,
  },
  'POST /fighter/photos': {
    access: ['fighter'],
    summary: 'Upload a photo for the profile, as the request body',
    uploadBytes: PICTURE_BYTES,
    reply: storedPicture,
  },
  'GET /photos/:name': {
    access: 'account',
    summary: 'A fighter’s photo',
    params: uploadParams,
    reply: 'file',
  },
  'GET /fighter/records': {
    access: ['fighter'],
    summary: 'Official and own fight records, newest first',
    query: pageQuery,
    reply: pageOf(fightRecord),
  },
  'POST /fighter/records': {
    access: ['fighter'],
    summary: 'Add an own record',
    body: recordInput,
    reply: fightRecord,
  },
  'PUT /fighter/records/:id': {
    access: ['fighter'],
    summary: 'Change an own record',
    params: idParams,
    body: recordInput,
    reply: fightRecord,
  },
  'DELETE /fighter/records/:id': {
    access: ['fighter'],
    summary: 'Delete an own record',
    params: idParams,
    reply: fightRecord,
  },
} as const satisfies EndpointTable;
