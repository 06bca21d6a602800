import { PICTURE_BYTES, storedPicture, uploadParams } from '../schemas/uploads';
import type { EndpointTable } from './endpoint';

export const pictureEndpoints = {
  'POST /pictures': {
    access: ['promoter', 'gym_manager'],
    summary: 'Upload a poster or a logo, as the request body',
    uploadBytes: PICTURE_BYTES,
    reply: storedPicture,
  },
  'GET /pictures/:name': {
    access: 'public',
    summary: 'A poster or a logo',
    params: uploadParams,
    reply: 'file',
  },
} as const satisfies EndpointTable;
