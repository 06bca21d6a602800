import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoutCard } from '@/components/board/BoutCard';
import { MatchForm } from '@/components/board/MatchForm';
import { useBoutActions } from '@/components/board/use-board-actions';
import { FormPage, Page } from '@/components/shared';
import { useBoard } from '@/hooks/board';
import { useMatch } from '@/hooks/matches';
import type { ScreenProps } from '@/routing/types';

const frame = { banner: true, width: 'narrow' } as const;

function NewBout({
  eventId,
  redRegId,
  onSaved,
}: {
  eventId: string;
  redRegId?: string;
  onSaved: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const query = useBoard(eventId);
  const page = { ...frame, title: t('board.match.new'), subtitle: query.data?.event.name };
  return (
    <FormPage {...page} query={query}>
      {({ event, registrations }) => {
        const free = registrations.filter(({ matchId, eligible }) => !matchId && eligible);
        const red = free.find(({ id }) => id === redRegId);
        return <MatchForm page={page} event={event} free={free} red={red} onSaved={onSaved} />;
      }}
    </FormPage>
  );
}

function SavedBout({ matchId, onSaved }: { matchId: string; onSaved: () => void }): ReactNode {
  const { t } = useTranslation();
  const query = useMatch(matchId);
  const actionsFor = useBoutActions();
  const page = { ...frame, title: t('board.bout.title'), subtitle: query.data?.event.name };
  return (
    <FormPage {...page} query={query}>
      {(match) => {
        const open = match.event.status === 'published';
        if (!open || match.status !== 'proposed') {
          return (
            <Page {...page} onRefresh={query.refetch}>
              <BoutCard bout={match} actions={open ? actionsFor(match) : []} />
            </Page>
          );
        }
        return (
          <MatchForm
            page={page}
            event={match.event}
            bout={match}
            refetch={query.refetch}
            onSaved={onSaved}
            actions={actionsFor(match)}
          />
        );
      }}
    </FormPage>
  );
}

export function MatchEdit({ route, navigation }: ScreenProps<'MatchEdit'>): ReactNode {
  const { eventId, matchId, redRegId } = route.params;
  const toBoard = (): void => navigation.popTo('Board', { eventId });
  return matchId ? (
    <SavedBout matchId={matchId} onSaved={toBoard} />
  ) : (
    <NewBout eventId={eventId} redRegId={redRegId} onSaved={toBoard} />
  );
}
