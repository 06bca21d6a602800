import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/common';
import { GymCertification } from '@/components/operator/GymCertification';
import { PassportLookup } from '@/components/operator/PassportLookup';
import { RegistryFiles } from '@/components/operator/RegistryFiles';
import { ServerCard, ServerProblems } from '@/components/operator/ServerStatus';
import { WaitingPromoters } from '@/components/operator/WaitingPromoters';
import { Page } from '@/components/shared';
import { refetchOperator } from '@/hooks/operator';

const tabs = ['promoters', 'gyms', 'registry', 'server'] as const;

export function Operator(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof tabs)[number]>('promoters');
  const title = t('common.nav.operator');
  return (
    <Page title={title} onRefresh={refetchOperator}>
      <ServerProblems />
      <Segments
        label={title}
        options={tabs.map((value) => ({ value, label: t(`operator.tab.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'promoters' && <WaitingPromoters />}
      {tab === 'gyms' && <GymCertification />}
      {tab === 'registry' && <PassportLookup />}
      {tab === 'registry' && <RegistryFiles />}
      {tab === 'server' && <ServerCard />}
    </Page>
  );
}
