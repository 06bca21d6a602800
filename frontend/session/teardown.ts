import { dropPrivateReads, wipeCache } from '@/api/query-cache';
import { deviceFiles } from '@/platform/device-files';
import { clearScope } from '@/store/persisted';
import { forgetScannerCode } from '@/store/scanner-code';
import { dropOrders } from '@/store/wallet';

import { expired, guest, useSession, type EndReason, type Session } from './state';

export const dropOrdersOfOthers = (holderId: string | null): Promise<void> =>
  dropOrders(({ ownerId }) => ownerId !== null && ownerId !== holderId);

/** Every way out of a sign-in ends here. The screens are cleared at once, and the device when this resolves. */
export async function tearDown(next: Session): Promise<void> {
  useSession.setState(next, true);
  deviceFiles.forget();
  forgetScannerCode();
  // The device may be lost or shared, so the account's records leave it even then.
  if (next.status === 'expired') return dropPrivateReads();
  await Promise.all([
    dropOrdersOfOthers(next.holderId),
    clearScope('door'),
    clearScope('account'),
    wipeCache(),
  ]);
}

/** The server no longer knows this sign-in. */
export async function endSession(reason: EndReason): Promise<void> {
  const session = useSession.getState();
  if (session.status !== 'signedIn') return;
  await tearDown(reason === 'expired' ? expired(session.holderId) : guest(reason));
}
