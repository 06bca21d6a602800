import type { Page } from '@csm/contract/schemas/common';
import type { BankCredit, ImportOutcome } from '@csm/contract/schemas/statements';

import { upload } from '@/api/files';
import { api } from '@/api/http';

export const uploadStatement = (uri: string): Promise<ImportOutcome> =>
  upload('/promoter/statements', { uri, type: 'application/xml' });

export const readOpenCredits = (cursor?: string): Promise<Page<BankCredit>> =>
  api.get('/promoter/credits', { params: { cursor } });

export const assignCredit = (creditId: string, orderId: string): Promise<BankCredit> =>
  api.post(`/promoter/credits/${creditId}/assign`, { orderId });

export const dismissCredit = (creditId: string): Promise<BankCredit> =>
  api.post(`/promoter/credits/${creditId}/dismiss`);
