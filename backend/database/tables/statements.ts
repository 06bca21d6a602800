import type { BankCredit } from '@csm/contract/schemas/statements';
import type { Generated } from 'kysely';

import type { Moment } from './columns';

export interface StatementTables {
  bankCredits: Omit<BankCredit, 'id'> & {
    id: Generated<string>;
    promoterId: string;
    /** The same whenever a statement holds this credit again. */
    fingerprint: string;
    createdAt: Moment;
  };
}
