import { dropPrivateReads, wipeCache } from '@/api/query-cache';
import { deviceFiles } from '@/platform/device-files';
import { storage } from '@/platform/storage';
import { clearScope } from '@/store/persisted';
import { forgetScannerCode } from '@/store/scanner-code';
import { dropOrders } from '@/store/wallet';

import { expired, guest, useSession, type EndReason, type Session } from './state';

const dropOrdersOfOthers = (holderId: string | null): Promise<void> =>
  dropOrders(({ ownerId }) => ownerId !== null && ownerId !== holderId);

async function clearDevice(holderId: string | null): Promise<void> {
  await Promise.all([dropOrdersOfOthers(holderId), clearScope('door'), clearScope('account'), wipeCache()]);
  await storage.removeItem('teardown-pending');
}

/** Every way out of a sign-in ends here. The screens are cleared at once, and the device when this resolves. */
export async function tearDown(next: Session): Promise<void> {
  // Stored ahead of the session. A full disk must not stop a sign-out.
  if (next.status !== 'expired') storage.setItem('teardown-pending', 'yes').catch(() => undefined);
  useSession.setState(next, true);
  deviceFiles.forget();
  forgetScannerCode();
  // The device may be lost or shared, so the account's records leave it even after an expiry.
  await (next.status === 'expired' ? dropPrivateReads() : clearDevice(next.holderId));
}

/** Removes what an account left behind when the app was killed halfway through its teardown. */
export async function finishTeardown(holderId: string | null): Promise<void> {
  await ((await storage.getItem('teardown-pending')) ? clearDevice : dropOrdersOfOthers)(holderId);
}

/** The server no longer knows this sign-in. */
export async function endSession(reason: EndReason): Promise<void> {
  const session = useSession.getState();
  if (session.status !== 'signedIn') return;
  await tearDown(reason === 'expired' ? expired(session.holderId) : guest(reason));
}
