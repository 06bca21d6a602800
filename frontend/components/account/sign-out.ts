import { onlineManager } from '@tanstack/react-query';

import { chooseAction, confirm } from '@/components/shared';
import { i18n } from '@/i18n/i18n';
import { refreshAccount, signOut, useSession } from '@/session';
import { dropOrders, hasNoOwner, keptOrders } from '@/store/wallet';

/** The address may have been confirmed on another device, which made its orders the account's. */
async function countOrdersWithoutOwner(): Promise<number> {
  const email = useSession.getState().account?.email;
  const inDoubt = keptOrders().some((kept) => hasNoOwner(kept) && kept.order.buyerEmail === email);
  if (inDoubt && onlineManager.isOnline()) await refreshAccount().catch(() => undefined);
  return keptOrders().filter(hasNoOwner).length;
}

/** Asks first, because the account's tickets leave the device with it, and offers to remove those that would stay. */
export async function askToSignOut(): Promise<void> {
  const count = await countOrdersWithoutOwner();
  const label = i18n.t('account.signOut.label');
  const message = i18n.t('account.signOut.message');
  const question = { icon: 'logout', title: i18n.t('account.signOut.question'), message } as const;
  if (count === 0) {
    if (await confirm({ ...question, confirmLabel: label })) await signOut();
    return;
  }
  await chooseAction(
    [
      { label, onPress: signOut },
      {
        label: i18n.t('account.signOut.removeToo', { count }),
        danger: true,
        onPress: () => Promise.all([dropOrders(hasNoOwner), signOut()]),
      },
    ],
    { ...question, message: `${message} ${i18n.t('account.signOut.staying', { count })}` },
  );
}
