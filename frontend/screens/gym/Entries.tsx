import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventSelect } from '@/components/board/EventSelect';
import { RegistrationCard } from '@/components/board/RegistrationCard';
import { useEntryActions } from '@/components/board/use-entry-actions';
import { Button } from '@/components/common';
import { GymGate, GymPage } from '@/components/gym/GymGate';
import { PagedList } from '@/components/shared';
import { useEntries } from '@/hooks/registrations';
import type { ScreenProps } from '@/routing/types';

function GymEntries({ gymId, route, navigation }: ScreenProps<'Entries'> & { gymId: string }): ReactNode {
  const { t } = useTranslation();
  const eventId = route.params?.eventId;
  const actionsFor = useEntryActions();
  return (
    <GymPage
      scroll={false}
      title={t('board.entries.title')}
      foot={
        <Button
          icon="add"
          label={t('board.entries.add')}
          onPress={() => navigation.navigate('EnterFighters', { eventId })}
        />
      }
    >
      <PagedList
        query={useEntries(gymId, eventId)}
        keyOf={({ id }) => id}
        header={
          <EventSelect
            optional
            value={eventId}
            onChange={(chosen) => navigation.setParams({ eventId: chosen })}
          />
        }
        empty={{ icon: 'assignment', title: t('board.entries.empty'), message: t('board.entries.emptyHint') }}
        renderItem={(entry) => (
          <RegistrationCard
            entry={entry}
            actions={[
              {
                label: t('board.entries.details'),
                'aria-label': `${t('board.entries.details')}: ${entry.name ?? t('board.formerFighter')}`,
                variant: 'outline',
                onPress: () => navigation.navigate('EntryDetail', { registrationId: entry.id }),
              },
              ...actionsFor(entry),
            ]}
          />
        )}
      />
    </GymPage>
  );
}

export function Entries(props: ScreenProps<'Entries'>): ReactNode {
  const { t } = useTranslation();
  return (
    <GymGate title={t('board.entries.title')}>{(gym) => <GymEntries {...props} gymId={gym.id} />}</GymGate>
  );
}
