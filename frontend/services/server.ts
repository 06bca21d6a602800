import type { Health } from '@csm/contract/schemas/server';

import { api } from '@/api/http';

export const readHealth = (): Promise<Health> => api.get('/health');
