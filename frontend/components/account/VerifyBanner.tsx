import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/session';

import { useResendButton } from './link-actions';
import { WarningStrip } from './WarningStrip';

/** Shows while an address waits for its link. Closing it lasts until the next start. */
export function VerifyBanner(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const resend = useResendButton();
  const [closedFor, setClosedFor] = useState<string>();
  const email = account && (account.pendingEmail ?? (account.emailVerified ? null : account.email));
  if (!email || email === closedFor) return null;
  return (
    <WarningStrip
      message={t('auth.verify.banner', { email })}
      action={resend}
      closeLabel={t('auth.verify.later')}
      onClose={() => setClosedFor(email)}
    />
  );
}
