import { teamRoles } from '@csm/contract/rules/permissions';
import { teamInvitationInput, type Membership, type Team } from '@csm/contract/schemas/invitations';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge, Card, IconButton, Row, Segments, Text } from '@/components/common';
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
  const teamRole = teamRoles.find((role) => role === membership.role);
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
            onPress: () => invite.mutate({ email: membership.inviteEmail, role: teamRole ?? 'manager' }),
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
      <Row wrap gap="xs">
        {teamRole && <Badge tone="neutral" icon="badge" label={t(`account.team.${teamRole}.name`)} />}
        {waiting ? (
          <Badge tone="warning" icon="schedule" label={t('account.team.invited')} />
        ) : (
          <Badge tone="accent" icon="check-circle" label={t('account.team.accepted')} />
        )}
      </Row>
    </ListRow>
  );
}

function InviteCard({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const invite = useInvite(team);
  const form = useForm({
    schema: teamInvitationInput,
    defaultValues: { email: '', role: 'cashier' },
    alwaysShown: ['email'],
    onSubmit: (input): Promise<void> => invite.mutateAsync(input).then(() => form.setValue('email', '')),
  });
  const role = useWatch({ control: form.control, name: 'role' });
  const kind = ({ gym: 'gym_manager', gala: 'matchmaker', promoter: 'member' } as const)[team.place];
  return (
    <Card
      icon="person-add-alt"
      title={t(`account.team.${kind}.invite`)}
      subtitle={t(`account.team.${kind}.rights`)}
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
        {team.place === 'promoter' && (
          <>
            <Segments
              label={t('account.team.role')}
              options={teamRoles.map((value) => ({ value, label: t(`account.team.${value}.name`) }))}
              value={role}
              onChange={(chosen) => form.setValue('role', chosen)}
            />
            <Text tone="muted">{t(`account.team.${role}.rights`)}</Text>
          </>
        )}
        <SubmitButton form={form} icon="send" label={t('account.team.send')} />
      </Form>
    </Card>
  );
}

/** The members of a gym, a gala or a promoter, with the form that invites another unless it is `closed`. */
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
