import type { RosterFighter } from '@csm/contract/schemas/roster';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBoardLabels } from '@/components/board/use-board-labels';
import { Badge, IconButton, Row } from '@/components/common';
import { Photo } from '@/components/fighter/Photo';
import { BanNotice, BlockBadge, standingLooks } from '@/components/fighter/Standing';
import { confirm, ListRow, RecordCard } from '@/components/shared';
import { useMemberDecision } from '@/hooks/roster';
import { useFormat } from '@/i18n/use-format';

function Standing({ member: { passport, blockedBy, hasAccount } }: { member: RosterFighter }): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormat();
  const { licenceState, licenceValidUntil } = passport ?? {};
  return (
    <Row wrap gap="xs">
      {blockedBy && <BlockBadge reason={blockedBy} />}
      {licenceState && licenceValidUntil && licenceState !== 'expired' && (
        <Badge
          {...standingLooks[licenceState]}
          label={t('gym.roster.licenceUntil', { day: day(licenceValidUntil) })}
        />
      )}
      {!hasAccount && <Badge tone="neutral" icon="person-off" label={t('gym.roster.noAccount')} />}
    </Row>
  );
}

export function MemberCard({ member }: { member: RosterFighter }): ReactNode {
  const { t } = useTranslation();
  const words = useBoardLabels();
  const [accept, reject, remove] = [
    useMemberDecision('confirm'),
    useMemberDecision('reject'),
    useMemberDecision('remove'),
  ];
  const name = `${member.firstName} ${member.lastName}`;
  const pending = member.state === 'pending';
  const facts = [words.build(member), member.class && t(`codes.class.${member.class}`)];
  const named = (label: string) => ({ label, 'aria-label': `${label}: ${name}`, writes: true });

  async function askToRemove(): Promise<void> {
    const question = { title: t('gym.roster.removeTitle', { name }), message: t('gym.roster.removeMessage') };
    if (await confirm({ ...question, icon: 'person-remove', danger: true, confirmLabel: t('common.remove') }))
      remove.mutate(member);
  }

  return (
    <RecordCard
      actions={[
        pending && {
          ...named(t('gym.roster.reject')),
          variant: 'outline',
          onPress: () => reject.mutate(member),
        },
        pending && { ...named(t('gym.roster.confirm')), onPress: () => accept.mutate(member) },
      ]}
    >
      <ListRow
        title={name}
        subtitle={facts.filter(Boolean).join('\n')}
        leading={<Photo url={member.photos[0]} size={48} />}
        trailing={
          !pending && (
            <IconButton
              icon="person-remove"
              tone="neutral"
              label={`${t('common.remove')}: ${name}`}
              writes
              onPress={askToRemove}
            />
          )
        }
      />
      {!pending && <Standing member={member} />}
      {member.passport?.bans.map((ban) => (
        <BanNotice key={ban.from} ban={ban} />
      ))}
    </RecordCard>
  );
}
