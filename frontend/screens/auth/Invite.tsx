import { links } from '@csm/contract/rules/links';
import { memberKinds } from '@csm/contract/rules/permissions';
import type { Invitation } from '@csm/contract/schemas/invitations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOtherAccountButton, useResendButton } from '@/components/account/link-actions';
import { Button, Card } from '@/components/common';
import { Empty, Loaded, Notice, Page } from '@/components/shared';
import { roleIcons } from '@/components/shell/role-icons';
import { useAcceptInvitation, useInvitation } from '@/hooks/invitations';
import { useAccountSync } from '@/hooks/accounts';
import { switchWorkplace } from '@/hooks/workplaces';
import { ApiError } from '@/api/api-error';
import { goHome, openLink } from '@/routing/actions';
import type { ScreenProps } from '@/routing/types';
import { useAccount } from '@/session';

function NextStep({
  token,
  role,
  placeId,
  placeName,
  inviteEmail,
  accepted,
}: Invitation & { token: string }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { accountRole } = memberKinds[role];
  // The address may be confirmed in another window or on another device while this one waits.
  // An acceptance whose reply was lost has given the account a role that this device has not heard of.
  useAccountSync(
    account?.emailVerified && (!accepted || account.roles.includes(accountRole)) ? undefined : 3000,
  );
  const accept = useAcceptInvitation();
  const resend = useResendButton();
  const otherAccount = useOtherAccountButton(links.invite(token));

  function openPlace(): void {
    if (role === 'gym_manager') return openLink(links.roster(placeId, 'active'));
    if (role === 'matchmaker') return openLink(links.board(placeId));
    switchWorkplace({ id: placeId, name: placeName, role });
    goHome('promoter');
  }

  if (accepted && !accept.isPending) return <Button label={t('auth.invite.open')} onPress={openPlace} />;
  if (account?.email !== inviteEmail) {
    return (
      <Notice
        tone="warning"
        message={t('auth.invite.otherAddress', { email: inviteEmail })}
        action={otherAccount}
      />
    );
  }
  if (!account.emailVerified)
    return <Notice tone="warning" message={t('auth.invite.confirmFirst')} action={resend} />;
  return (
    <Button
      writes
      icon="check"
      label={t('auth.invite.accept')}
      busy={accept.isPending}
      onPress={() => accept.mutate(token, { onSuccess: openPlace })}
    />
  );
}

function DeadLink({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Empty
      icon="link-off"
      tone="warning"
      title={t('auth.deadLink')}
      message={message}
      action={{ label: t('common.shell.goHome'), onPress: () => goHome() }}
    />
  );
}

function OpenInvitation({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const query = useInvitation(token);
  if (query.error instanceof ApiError && query.error.code === 'link_dead')
    return <DeadLink message={query.error.message} />;
  return (
    <Loaded query={query}>
      {(invitation) => (
        <Card>
          <Empty
            icon={roleIcons[memberKinds[invitation.role].accountRole]}
            title={invitation.placeName}
            message={t(`auth.invite.${invitation.accepted ? 'accepted' : invitation.role}`)}
          />
          <NextStep token={token} {...invitation} />
        </Card>
      )}
    </Loaded>
  );
}

export function Invite({ route }: ScreenProps<'Invite'>): ReactNode {
  const { t } = useTranslation();
  const token = route.params?.secret;
  return (
    <Page width="narrow" title={t('auth.invite.title')}>
      {token ? <OpenInvitation token={token} /> : <DeadLink message={t('common.shell.checkLink')} />}
    </Page>
  );
}
