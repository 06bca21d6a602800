import { confirm } from '@/components/shared';
import { signOut } from '@/hooks/session';
import { i18n } from '@/i18n/i18n';

/** Asks first, because the account's tickets leave the device with it. */
export async function askToSignOut(): Promise<void> {
  const agreed = await confirm({
    icon: 'logout',
    title: i18n.t('account.signOut.question'),
    message: i18n.t('account.signOut.message'),
    confirmLabel: i18n.t('account.signOut.label'),
  });
  if (agreed) await signOut();
}
