import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MatchList } from '@/components/board/MatchList';
import { GymGate, GymPage } from '@/components/gym/GymGate';
import { useGymMatches } from '@/hooks/matches';
import type { ScreenProps } from '@/routing/types';

function Bouts({
  gymId,
  navigation,
}: { gymId: string } & Pick<ScreenProps<'GymMatches'>, 'navigation'>): ReactNode {
  const { t } = useTranslation();
  return (
    <MatchList
      query={useGymMatches(gymId)}
      empty={{
        message: t('board.matches.gymHint'),
        action: { label: t('board.entries.add'), onPress: () => navigation.navigate('EnterFighters') },
      }}
      onOpen={(matchId) => navigation.navigate('GymBout', { matchId })}
    />
  );
}

export function GymMatches({ navigation }: ScreenProps<'GymMatches'>): ReactNode {
  const title = useTranslation().t('common.nav.matches');
  return (
    <GymGate title={title}>
      {(gym) => (
        <GymPage title={title} scroll={false}>
          <Bouts gymId={gym.id} navigation={navigation} />
        </GymPage>
      )}
    </GymGate>
  );
}
