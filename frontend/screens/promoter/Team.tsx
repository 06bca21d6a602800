import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TeamCards } from '@/components/invitations/TeamCards';
import { Page } from '@/components/shared';
import { NotLoaded, useShownData } from '@/components/shared/Loaded';
import { usePromoter } from '@/hooks/promoter';

export function Team(): ReactNode {
  const { t } = useTranslation();
  const query = usePromoter();
  // Only the id is needed, and the list of members says how old it is.
  const promoter = useShownData(query);
  return (
    <Page banner title={t('common.nav.team')} subtitle={t('account.team.subtitle')}>
      {promoter ? <TeamCards place="promoter" placeId={promoter.id} /> : <NotLoaded query={query} />}
    </Page>
  );
}
