import type { BoxChange, BoxesSnapshot } from '@csm/contract/schemas/boxes';

import { api } from '@/api/http';

export const readBoxes = (eventId: string): Promise<BoxesSnapshot> => api.get(`/galas/${eventId}/boxes`);

export const changeBox = (eventId: string, ticketTypeId: string, change: BoxChange): Promise<BoxesSnapshot> =>
  api.patch(`/galas/${eventId}/boxes/${ticketTypeId}`, change);
