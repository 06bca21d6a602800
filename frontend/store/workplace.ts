import { may, type Permission, type PromoterRole } from '@csm/contract/rules/permissions';
import type { Workplace } from '@csm/contract/schemas/promoters';

import { persistedStore } from './persisted';

/** The promoter that the promoter screens show. Until the server has said, the account counts as its owner. */
export const useWorkplace = persistedStore<{ current?: Workplace }>('workplace', {});

export const usePromoterRole = (): PromoterRole => useWorkplace(({ current }) => current?.role ?? 'owner');

/** Only decides what is offered. The server checks each call. */
export const useMay = (permission: Permission): boolean => may(usePromoterRole(), permission);
