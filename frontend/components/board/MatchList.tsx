import type { Match } from '@csm/contract/schemas/matches';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type EmptyProps, PagedList, type PagedQuery } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

import { BoutCard } from './BoutCard';

interface MatchListProps {
  query: PagedQuery<Match>;
  empty: Pick<EmptyProps, 'message' | 'action'>;
  onOpen: (matchId: string) => void;
}

export function MatchList({ query, empty, onOpen }: MatchListProps): ReactNode {
  const { t } = useTranslation();
  const { venueTime } = useFormat();
  return (
    <PagedList
      query={query}
      keyOf={({ id }) => id}
      empty={{ icon: 'sports-mma', title: t('board.matches.empty'), ...empty }}
      renderItem={(match) => (
        <BoutCard
          bout={match}
          title={match.event.name}
          subtitle={venueTime(match.event.startsAtLocal)}
          onPress={() => onOpen(match.id)}
        />
      )}
    />
  );
}
