import { links } from '@csm/contract/rules/links';
import type { Account, MailedLink } from '@csm/contract/schemas/accounts';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOtherAccountButton, useResendButton } from '@/components/account/link-actions';
import { Card, type ButtonProps } from '@/components/common';
import { Empty, Page, type EmptyProps } from '@/components/shared';
import { useFailureText } from '@/components/shared/use-failure-text';
import { useMailedLink, useVerifyEmail } from '@/hooks/accounts';
import { goHome } from '@/routing/actions';
import type { ScreenProps } from '@/routing/types';
import { useAccount } from '@/session';

/** Also after the link was opened before, or the address was confirmed in another way. */
const hasDoneItsWork = (link: MailedLink | undefined, account: Account | null): boolean =>
  !!account?.emailVerified && link?.email === account.email;

export function Verify({ navigation, route }: ScreenProps<'Verify'>): ReactNode {
  const { t } = useTranslation();
  const token = route.params?.secret ?? '';
  const account = useAccount();
  const { mutateAsync: verify, error, isSuccess } = useVerifyEmail();
  const dead = error?.code === 'link_dead';
  const link = useMailedLink(dead ? token : '');
  const failure = useFailureText(dead ? link.error : error);
  const resend = useResendButton();
  const otherAccount = useOtherAccountButton(links.verify(token));

  useEffect(() => {
    // The page itself shows a failure.
    if (token) verify(token).catch(() => undefined);
  }, [token, verify]);

  const onward = { label: t('auth.verify.continue'), onPress: () => goHome() };
  const failed = (message: string, action: ButtonProps, title = t('auth.verify.failed')): EmptyProps => ({
    icon: 'link-off',
    tone: 'warning',
    title,
    message,
    action,
  });

  function deadLink(reason: string, state?: MailedLink['state']): EmptyProps {
    const waiting = account?.pendingEmail || !account?.emailVerified;
    const undone = state === 'cancelled' || state === 'password_changed';
    const changeAgain = {
      label: t('account.email.title'),
      onPress: () => navigation.navigate('ChangeEmail'),
    };
    return failed(
      `${reason} ${t('auth.verify.signsInWith', { email: account?.email })}`,
      undone && !account?.pendingEmail ? changeAgain : waiting ? resend : onward,
      t('auth.deadLink'),
    );
  }

  function outcome(): EmptyProps {
    if (isSuccess || hasDoneItsWork(link.data, account))
      return {
        icon: 'mark-email-read',
        title: t('auth.verify.done'),
        message: account?.email,
        action: onward,
      };
    if (!token) return deadLink(t('common.shell.checkLink'));
    if (link.data) {
      const { state, email } = link.data;
      // What is valid and yet refused is the link of a reset.
      if (state === 'valid' || state === 'unknown') return deadLink(t('auth.link.unknown'));
      const changed = state === 'password_changed';
      return deadLink(t(changed ? 'auth.verify.passwordChanged' : `auth.link.${state}`, { email }), state);
    }
    if (!failure) return { icon: 'hourglass-top', tone: 'neutral', title: t('auth.verify.busy') };
    if (error?.code === 'link_for_other_account') return failed(failure, otherAccount);
    return failed(failure, { label: t('common.retry'), onPress: () => verify(token).catch(() => undefined) });
  }

  return (
    <Page width="narrow" title={t('auth.verify.title')}>
      <Card aria-live="polite">
        <Empty {...outcome()} />
      </Card>
    </Page>
  );
}
