import { may, type Permission, type PromoterRole } from '@csm/contract/rules/permissions';
import type { Account } from '@csm/contract/schemas/accounts';

import type { Access } from './types';

export const needsAccount = (access: Access): boolean => access !== 'public' && access !== 'guest';

export function admits(access: Access, account: Account | null): boolean {
  if (access === 'public') return true;
  if (access === 'guest') return account === null;
  if (account === null) return false;
  if (access === 'account') return true;
  return access === 'operator' ? account.operator : access.some((role) => account.roles.includes(role));
}

export const isPromotersOnly = (access: Access): boolean =>
  typeof access !== 'string' && access.every((role) => role === 'promoter');

export const opensTo = (
  role: PromoterRole,
  { access, permission = 'orders.manage' }: { access: Access; permission?: Permission },
): boolean => !isPromotersOnly(access) || may(role, permission);
