import type { BankLayout } from '@csm/contract/schemas/bank-layouts';

import type { Json, Moment } from './columns';

export interface BankLayoutTables {
  bankLayouts: {
    promoterId: string;
    /** A digest of the table's headings, which its next download has too. */
    signature: string;
    layout: Json<BankLayout>;
    savedAt: Moment;
  };
}
