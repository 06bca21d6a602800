import type { Context } from '../../context';
import { disbandTeam } from '../invitations/memberships';
import { newScannerCode } from './promoter-profile';

/** Takes the bank account with its layouts, the door code and the team off a promoter whose account changes hands or is deleted. */
export async function clearPayoutDetails(tx: Context, userId: string): Promise<void> {
  const promoter = await tx.db
    .updateTable('promoters')
    .set({ iban: null, accountHolder: '', refusalReason: null, scannerCode: newScannerCode() })
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();
  if (!promoter) return;
  await tx.db.deleteFrom('promoterIbans').where('promoterId', '=', promoter.id).execute();
  await tx.db.deleteFrom('bankLayouts').where('promoterId', '=', promoter.id).execute();
  await disbandTeam(tx, promoter.id);
}
