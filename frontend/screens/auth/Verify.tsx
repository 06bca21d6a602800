import { links } from '@csm/contract/rules/links';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOtherAccountButton, useResendButton } from '@/components/account/link-actions';
import { Card, type ButtonProps } from '@/components/common';
import { Empty, Page, type EmptyProps } from '@/components/shared';
import { useVerifyEmail } from '@/hooks/accounts';
import { goHome } from '@/routing/actions';
import type { ScreenProps } from '@/routing/types';
import { useAccount } from '@/session';

export function Verify({ route }: ScreenProps<'Verify'>): ReactNode {
  const { t } = useTranslation();
  const token = route.params?.secret ?? '';
  const account = useAccount();
  const { mutateAsync: verify, error, isSuccess } = useVerifyEmail();
  const resend = useResendButton();
  const otherAccount = useOtherAccountButton(links.verify(token));

  useEffect(() => {
    // The page itself shows a failure.
    if (token) verify(token).catch(() => undefined);
  }, [token, verify]);

  const failed = (message: string, action: ButtonProps): EmptyProps => ({
    icon: 'link-off',
    tone: 'warning',
    title: t('auth.verify.failed'),
    message,
    action,
  });

  function outcome(): EmptyProps {
    const unusable = !token || error?.code === 'link_dead';
    // A link that is opened twice has done its work.
    if (isSuccess || (unusable && account?.emailVerified && !account.pendingEmail)) {
      const action = { label: t('auth.verify.continue'), onPress: () => goHome() };
      return { icon: 'mark-email-read', title: t('auth.verify.done'), message: account?.email, action };
    }
    if (unusable) return failed(error?.message ?? t('common.shell.checkLink'), resend);
    if (!error) return { icon: 'hourglass-top', tone: 'neutral', title: t('auth.verify.busy') };
    if (error.code === 'link_for_other_account') return failed(error.message, otherAccount);
    return failed(error.message, {
      label: t('common.retry'),
      onPress: () => verify(token).catch(() => undefined),
    });
  }

  return (
    <Page width="narrow" title={t('auth.verify.title')}>
      <Card aria-live="polite">
        <Empty {...outcome()} />
      </Card>
    </Page>
  );
}
