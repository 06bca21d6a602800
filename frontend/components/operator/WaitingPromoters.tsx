import { inFours } from '@csm/contract/rules/grouping';
import type { PromoterForReview } from '@csm/contract/schemas/promoters';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Panel } from '@/components/common';
import { confirm, Fact, RecordCard, ShortList } from '@/components/shared';
import { useApprovePromoter, useWaitingPromoters } from '@/hooks/operator';

function PromoterCard({ promoter }: { promoter: PromoterForReview }): ReactNode {
  const { t } = useTranslation();
  const approve = useApprovePromoter();
  const name = promoter.accountHolder;
  const label = t('operator.promoters.approve');
  const facts = { ...promoter, iban: inFours(promoter.iban ?? '') };

  async function ask(): Promise<void> {
    const question = {
      title: t('operator.promoters.approveTitle', { name }),
      message: t('operator.promoters.approveMessage'),
    };
    if (await confirm({ ...question, icon: 'verified', confirmLabel: label })) approve.mutate(promoter.id);
  }

  return (
    <RecordCard
      icon="business"
      title={name}
      subtitle={promoter.email}
      trailing={
        !promoter.emailVerified && (
          <Badge tone="warning" icon="mail-outline" label={t('operator.promoters.unverified')} />
        )
      }
      actions={[
        { label, 'aria-label': `${label}: ${name}`, writes: true, busy: approve.isPending, onPress: ask },
      ]}
    >
      <Panel>
        {(['iban', 'federation', 'vatNumber', 'address'] as const).map(
          (field) =>
            !!facts[field] && <Fact key={field} label={t(`promoter.field.${field}`)} value={facts[field]} />,
        )}
      </Panel>
    </RecordCard>
  );
}

export function WaitingPromoters(): ReactNode {
  const { t } = useTranslation();
  return (
    <ShortList
      query={useWaitingPromoters()}
      renderItem={(promoter) => <PromoterCard key={promoter.id} promoter={promoter} />}
      empty={{
        icon: 'task-alt',
        title: t('operator.promoters.none'),
        message: t('operator.promoters.noneHint'),
      }}
    />
  );
}
