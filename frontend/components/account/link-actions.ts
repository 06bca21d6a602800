import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/common';
import { useResendVerification } from '@/hooks/accounts';
import { signOut } from '@/session';
import { openLink } from '@/routing/actions';

export function useResendButton(): ButtonProps {
  const { t } = useTranslation();
  const resend = useResendVerification();
  return {
    label: t('auth.verify.resend'),
    writes: true,
    busy: resend.isPending,
    onPress: () => resend.mutate(),
  };
}

/** Signs out and opens the link again, which then asks for the other account. */
export function useOtherAccountButton(link: string): ButtonProps {
  const { t } = useTranslation();
  return { label: t('auth.otherAccount'), onPress: () => signOut().then(() => openLink(link)) };
}
