import type { Permission } from '@csm/contract/rules/permissions';
import type { Account } from '@csm/contract/schemas/accounts';

/** The signed-in account behind a request. */
export interface Actor extends Account {
  sessionId: string;
  /** What the request's endpoint declares. */
  permission?: Permission;
  /** The promoter that the request's header names, as yet unchecked. */
  chosenPromoterId?: string;
}
