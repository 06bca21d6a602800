import type { Gym } from '@csm/contract/schemas/gyms';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, Segments } from '@/components/common';
import { GymGate, GymPage } from '@/components/gym/GymGate';
import { ImportSheet } from '@/components/gym/ImportSheet';
import { MemberCard } from '@/components/gym/MemberCard';
import { PagedList } from '@/components/shared';
import { useMyGyms } from '@/hooks/gyms';
import { useRefreshRoster, useRoster } from '@/hooks/roster';
import type { ScreenProps } from '@/routing/types';

const tabs = ['pending', 'active'] as const;

function Members({ gym, route, navigation }: ScreenProps<'Roster'> & { gym: Gym }): ReactNode {
  const { t } = useTranslation();
  const chosen = tabs.find((name) => name === route.params?.tab);
  const choose = (name: (typeof tabs)[number]): void => navigation.setParams({ tab: name });
  const [importing, setImporting] = useState(false);
  const tab = chosen ?? (gym.pendingFighters > 0 ? 'pending' : 'active');
  const roster = useRoster(gym.id, tab);
  const counts = useMyGyms();
  const refresh = useRefreshRoster(gym.id);
  const refetch = (): Promise<unknown> => Promise.all([roster.refetch(), counts.refetch()]);
  return (
    <GymPage title={t('common.nav.roster')} scroll={false}>
      <PagedList
        query={{ ...roster, refetch }}
        keyOf={({ fighterId }) => fighterId}
        renderItem={(member) => <MemberCard member={member} />}
        empty={{
          icon: 'groups',
          title: t(`gym.roster.${tab}.none`),
          message: t(`gym.roster.${tab}.noneHint`),
        }}
        header={
          <>
            <Segments
              label={t('common.nav.roster')}
              options={tabs.map((value) => ({
                value,
                label: `${t(`gym.roster.${value}.tab`)} (${gym[`${value}Fighters`]})`,
              }))}
              value={tab}
              onChange={choose}
            />
            <Row wrap align="stretch">
              <Button
                small
                writes
                variant="outline"
                icon="person-add"
                label={t('gym.import.open')}
                onPress={() => setImporting(true)}
              />
              <Button
                small
                writes
                grow
                variant="outline"
                icon="sync"
                label={t('gym.roster.refresh')}
                busy={refresh.isPending}
                onPress={() => refresh.mutate()}
              />
            </Row>
          </>
        }
      />
      {importing && (
        <ImportSheet
          gymId={gym.id}
          onClose={() => setImporting(false)}
          onAdded={() => {
            setImporting(false);
            choose('active');
          }}
        />
      )}
    </GymPage>
  );
}

export function Roster(props: ScreenProps<'Roster'>): ReactNode {
  const { t } = useTranslation();
  return <GymGate title={t('common.nav.roster')}>{(gym) => <Members {...props} gym={gym} />}</GymGate>;
}
