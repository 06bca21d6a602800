import type { PromoterInput, PromoterProfile } from '@csm/contract/schemas/promoters';

import { api } from '@/api/http';

export const readPromoter = (): Promise<PromoterProfile> => api.get('/promoter');

export const savePromoter = (input: PromoterInput): Promise<PromoterProfile> => api.put('/promoter', input);

export const replaceScannerCode = (): Promise<PromoterProfile> => api.post('/promoter/scanner-code');
