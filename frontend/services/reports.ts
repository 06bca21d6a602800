import type { Page } from '@csm/contract/schemas/common';
import type { GalaReport, GymCommission } from '@csm/contract/schemas/reports';

import { api } from '@/api/http';

export const readReport = (eventId: string): Promise<GalaReport> => api.get(`/galas/${eventId}/report`);

export const readCommission = (gymId: string, cursor?: string): Promise<Page<GymCommission>> =>
  api.get(`/gyms/${gymId}/commission`, { params: { cursor } });
