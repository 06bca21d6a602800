import type { Gym } from '@csm/contract/schemas/gyms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EnterForm } from '@/components/board/EnterForm';
import { EventSelect } from '@/components/board/EventSelect';
import { GymGate } from '@/components/gym/GymGate';
import { Empty, NotLoaded, Page, StaleNotice, useLeaveQuestion } from '@/components/shared';
import { useEvents } from '@/hooks/events';
import { useRoster } from '@/hooks/roster';
import { useAllPages } from '@/hooks/shared/use-paged';
import type { ScreenProps } from '@/routing/types';

function Selection({ gym, route, navigation }: ScreenProps<'EnterFighters'> & { gym: Gym }): ReactNode {
  const { t } = useTranslation();
  const eventId = route.params?.eventId;
  const event = useEvents().items.find(({ id, past }) => id === eventId && !past);
  const roster = useAllPages(useRoster(gym.id, 'active'));
  const page = { banner: true, title: t('board.entries.add'), subtitle: gym.name };
  const mayLeave = useLeaveQuestion();
  async function choose(chosen: string | undefined, unsaved: boolean): Promise<void> {
    if (!unsaved || (await mayLeave())) navigation.setParams({ eventId: chosen, fighterId: undefined });
  }
  const choice = (unsaved: boolean): ReactNode => (
    <>
      {roster.data && <StaleNotice query={roster} />}
      <EventSelect value={event?.id} onChange={(chosen) => void choose(chosen, unsaved)} />
    </>
  );

  if (event && roster.items.length > 0) {
    return (
      <EnterForm
        key={event.id}
        {...{ page, event }}
        roster={roster.items}
        gymId={gym.id}
        preselectedId={route.params?.fighterId}
        onAllEntered={() => navigation.navigate('Entries', { eventId })}
      >
        {choice}
      </EnterForm>
    );
  }
  return (
    <Page {...page}>
      {choice(false)}
      {!roster.data ? (
        <NotLoaded query={roster} />
      ) : roster.items.length > 0 ? (
        <Empty
          icon="event"
          title={t('board.entries.chooseEvent')}
          message={t('board.entries.chooseEventHint')}
        />
      ) : (
        <Empty
          icon="groups"
          title={t('board.entries.noRoster')}
          message={t('board.entries.noRosterHint')}
          action={{ label: t('common.nav.roster'), onPress: () => navigation.navigate('Roster') }}
        />
      )}
    </Page>
  );
}

export function EnterFighters(props: ScreenProps<'EnterFighters'>): ReactNode {
  const { t } = useTranslation();
  return <GymGate title={t('board.entries.add')}>{(gym) => <Selection {...props} gym={gym} />}</GymGate>;
}
