import type { CreditRow } from '../../database/tables/statements';
import type { NamingCredit } from './named-orders';
import { isDebit } from './store-credits';

/** One real transfer, with every row that has shown it. */
export interface KnownTransfer {
  /** Of the row that stands for its money. */
  id: string;
  rows: NamingCredit[];
}

export const amountKey = (credit: CreditRow, debit = isDebit(credit)): string =>
  `${debit} ${credit.amountCents} ${credit.currency}`;

/** Dismissing a possible duplicate says that it is one. */
const repeats = ({ state, reason, relatedId }: CreditRow): string | null =>
  state === 'duplicate' || (state === 'dismissed' && reason === 'possible_duplicate') ? relatedId : null;

export function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export class KnownTransfers {
  readonly byFingerprint = new Map<string, KnownTransfer>();
  readonly byAmount = new Map<string, KnownTransfer[]>();
  private readonly byRowId = new Map<string, KnownTransfer>();

  /** Add rows in the order of their positions, so that a copy comes after its original. */
  add(row: NamingCredit): void {
    const id = repeats(row) ?? row.id;
    const transfer = this.byRowId.get(id) ?? { id, rows: [] };
    if (transfer.rows.length === 0) addTo(this.byAmount, amountKey(row), transfer);
    transfer.rows.push(row);
    this.byRowId.set(id, transfer).set(row.id, transfer);
    this.byFingerprint.set(row.fingerprint, transfer);
  }
}
