import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded, Notice, Page } from '@/components/shared';
import { useMatch } from '@/hooks/matches';

import { BoutCard } from './BoutCard';
import { GalaCard } from './GalaCard';

const tones = { proposed: 'info', confirmed: 'accent', cancelled: 'neutral' } as const;

/** A bout as a fighter or a coach sees it. */
export function BoutPage({ matchId, banner }: { matchId: string; banner?: boolean }): ReactNode {
  const { t } = useTranslation();
  const query = useMatch(matchId);
  return (
    <Page title={t('board.bout.title')} banner={banner} width="narrow" onRefresh={query.refetch}>
      <Loaded query={query}>
        {(match) => (
          <>
            {match.event.status === 'cancelled' && (
              <Notice tone="neutral" message={t('board.galaCancelled')} />
            )}
            {match.event.status === 'published' && (
              <Notice tone={tones[match.status]} message={t(`board.bout.${match.status}`)} />
            )}
            <BoutCard bout={match} />
            <GalaCard event={match.event} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
