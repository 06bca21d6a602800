import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TeamCards } from '@/components/invitations/TeamCards';
import { Loaded, Page } from '@/components/shared';
import { usePromoter } from '@/hooks/promoter';

export function Team(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page banner title={t('common.nav.team')} subtitle={t('account.team.subtitle')}>
      <Loaded query={usePromoter()}>{({ id }) => <TeamCards place="promoter" placeId={id} />}</Loaded>
    </Page>
  );
}
