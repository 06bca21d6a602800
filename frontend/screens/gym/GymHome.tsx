import type { Gym } from '@csm/contract/schemas/gyms';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button, Card, Divider, Picture, Row, Text } from '@/components/common';
import { ExpiryCard } from '@/components/fighter/ExpiryCard';
import { standingLooks } from '@/components/fighter/Standing';
import { GymGate, GymPage } from '@/components/gym/GymGate';
import { NewGymSheet } from '@/components/gym/NewGymSheet';
import { ListRow, Notice, StaleNotice } from '@/components/shared';
import { useMyGyms } from '@/hooks/gyms';
import type { ScreenProps } from '@/routing/types';

function Certification({ gym }: { gym: Gym }): ReactNode {
  const { t } = useTranslation();
  const { certificationState: state, certifiedUntil } = gym;
  const card = { icon: 'verified', title: t('gym.certification.title') } as const;
  if (!state || !certifiedUntil) {
    return (
      <Card
        {...card}
        tone="neutral"
        trailing={<Badge tone="neutral" icon="help-outline" label={t('gym.certification.none')} />}
      >
        <Text variant="small" tone="muted">
          {t('gym.certification.noneHint')}
        </Text>
      </Card>
    );
  }
  return (
    <>
      {state !== 'valid' && <Notice {...standingLooks[state]} message={t(`gym.certification.${state}`)} />}
      <ExpiryCard {...card} state={state} lastDay={certifiedUntil} daysLeft={gym.certificationDaysLeft} />
    </>
  );
}

function Overview({ gym, navigation }: { gym: Gym } & Pick<ScreenProps<'GymHome'>, 'navigation'>): ReactNode {
  const { t } = useTranslation();
  const query = useMyGyms();
  const [creating, setCreating] = useState(false);
  return (
    <GymPage title={t('common.nav.gym')} onRefresh={query.refetch}>
      <StaleNotice query={query} />
      <Certification gym={gym} />
      <Card>
        <ListRow
          icon="groups"
          title={t('common.nav.roster')}
          subtitle={t('gym.home.fighters', { count: gym.activeFighters })}
          onPress={() => navigation.navigate('Roster')}
        >
          {gym.pendingFighters > 0 && (
            <Badge
              tone="warning"
              icon="schedule"
              label={t('gym.home.waiting', { count: gym.pendingFighters })}
            />
          )}
        </ListRow>
        <Divider />
        <ListRow
          icon="assignment"
          title={t('common.nav.entries')}
          subtitle={t('gym.home.entries')}
          onPress={() => navigation.navigate('Entries')}
        />
        <Divider />
        <ListRow
          leading={<Picture uri={gym.logoUrl} icon="storefront" fit="contain" size={40} />}
          title={t('common.nav.gymProfile')}
          subtitle={gym.address}
          onPress={() => navigation.navigate('GymProfile')}
        />
      </Card>
      <Row justify="center">
        <Button
          small
          writes
          variant="quiet"
          icon="add"
          label={t('gym.home.addGym')}
          onPress={() => setCreating(true)}
        />
      </Row>
      {creating && <NewGymSheet onClose={() => setCreating(false)} />}
    </GymPage>
  );
}

export function GymHome({ navigation }: ScreenProps<'GymHome'>): ReactNode {
  const { t } = useTranslation();
  return (
    <GymGate title={t('common.nav.gym')}>{(gym) => <Overview gym={gym} navigation={navigation} />}</GymGate>
  );
}
