import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TeamCards } from '@/components/invitations/TeamCards';
import { Page } from '@/components/shared';
import { useGala } from '@/hooks/galas';
import type { ScreenProps } from '@/routing/types';

export function Matchmakers({ route }: ScreenProps<'Matchmakers'>): ReactNode {
  const { t } = useTranslation();
  const { eventId } = route.params;
  return (
    <Page banner title={t('account.team.matchmakers')} subtitle={useGala(eventId).data?.name}>
      <TeamCards role="matchmaker" placeId={eventId} />
    </Page>
  );
}
