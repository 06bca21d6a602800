import { invitationInput, type Membership, type Team } from '@csm/contract/schemas/invitations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, IconButton } from '@/components/common';
import { Form, SubmitButton, TextField, useForm } from '@/components/forms';
import { chooseAction, confirm, ListRow, ShortList } from '@/components/shared';
import { useInvite, useRevokeMembership, useMemberships } from '@/hooks/invitations';
import { useAccount } from '@/session';

function MembershipRow({
  team,
  membership,
  closed,
}: {
  team: Team;
  membership: Membership;
  closed: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const own = useAccount()?.id === membership.userId;
  const invite = useInvite(team);
  const revoke = useRevokeMembership(team);
  const name = membership.displayName ?? membership.inviteEmail;
  const waiting = membership.state === 'invited';

  async function askToRevoke(): Promise<void> {
    const message = t(`account.team.${waiting ? 'revokeInvited' : own ? 'revokeOwn' : 'revokeAccepted'}`);
    if (await confirm({ title: name, message, confirmLabel: t('account.team.revoke'), danger: true }))
      revoke.mutate(membership.id);
  }

  const offer = (): Promise<void> =>
    chooseAction(
      [
        waiting &&
          !closed && {
            label: t('auth.verify.resend'),
            icon: 'send',
            writes: true,
            onPress: () => invite.mutate(membership.inviteEmail),
          },
        {
          label: t('account.team.revoke'),
          icon: 'person-remove',
          writes: true,
          danger: true,
          onPress: askToRevoke,
        },
      ],
      { title: name },
    );

  return (
    <ListRow
      icon={waiting ? 'mail-outline' : 'person'}
      tone={waiting ? 'neutral' : 'accent'}
      title={name}
      subtitle={membership.displayName ? membership.inviteEmail : undefined}
      trailing={<IconButton icon="more-horiz" label={t('common.more', { label: name })} onPress={offer} />}
    >
      {waiting ? (
        <Badge tone="warning" icon="schedule" label={t('account.team.invited')} />
      ) : (
        <Badge tone="accent" icon="check-circle" label={t('account.team.accepted')} />
      )}
    </ListRow>
  );
}

function InviteCard({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const invite = useInvite(team);
  const form = useForm({
    schema: invitationInput,
    defaultValues: { email: '' },
    alwaysShown: ['email'],
    onSubmit: ({ email }): Promise<void> => invite.mutateAsync(email).then(() => form.setValue('email', '')),
  });
  return (
    <Card
      icon="person-add-alt"
      title={t(`account.team.${team.role}.invite`)}
      subtitle={t(`account.team.${team.role}.rights`)}
    >
      <Form form={form}>
        <TextField
          control={form.control}
          name="email"
          kind="email"
          autoComplete="off"
          icon="mail-outline"
          label={t('auth.email')}
        />
        <SubmitButton form={form} icon="send" label={t('account.team.send')} />
      </Form>
    </Card>
  );
}

/** A gym's managers or a gala's matchmakers, with the form that invites another unless it is `closed`. */
export function TeamCards({ closed = false, ...team }: Team & { closed?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('account.team.title')} gap="lg">
        <ShortList
          query={useMemberships(team)}
          renderItem={(membership) => (
            <MembershipRow key={membership.id} team={team} membership={membership} closed={closed} />
          )}
          empty={{ icon: 'group', title: t(closed ? 'account.team.onlyYou' : 'account.team.empty') }}
        />
      </Card>
      {!closed && <InviteCard team={team} />}
    </>
  );
}
