import type { Account, AccountChanges } from '@csm/contract/schemas/accounts';

import { api } from '@/api/http';

export const readAccount = (): Promise<Account> => api.get('/me');

export const changeAccount = (changes: AccountChanges): Promise<Account> => api.patch('/me', changes);
