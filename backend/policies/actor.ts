import type { Account } from '@csm/contract/schemas/accounts';

/** The signed-in account behind a request. */
export interface Actor extends Account {
  sessionId: string;
}
