import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TeamCards } from '@/components/invitations/TeamCards';
import { Notice, Page } from '@/components/shared';
import { useGala } from '@/hooks/galas';
import type { ScreenProps } from '@/routing/types';

export function Matchmakers({ route }: ScreenProps<'Matchmakers'>): ReactNode {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const gala = useGala(eventId).data;
  const cancelled = gala?.status === 'cancelled';
  return (
    <Page banner title={t('account.team.matchmakers')} subtitle={gala?.name}>
      {cancelled && <Notice tone="neutral" message={t('board.board.closed.cancelled')} />}
      <TeamCards place="gala" placeId={eventId} closed={cancelled} />
    </Page>
  );
}
