import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MatchList } from '@/components/board/MatchList';
import { Page } from '@/components/shared';
import { useOwnMatches } from '@/hooks/matches';
import type { ScreenProps } from '@/routing/types';

export function FighterMatches({ navigation }: ScreenProps<'FighterMatches'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('board.matches.mine')} scroll={false}>
      <MatchList
        query={useOwnMatches()}
        empty={{ message: t('board.matches.fighterHint') }}
        onOpen={(matchId) => navigation.navigate('FighterBout', { matchId })}
      />
    </Page>
  );
}
