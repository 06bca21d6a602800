import { inFours } from '@csm/contract/rules/grouping';
import { type PromoterForReview, refusalInput } from '@csm/contract/schemas/promoters';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Panel } from '@/components/common';
import { FormSheet, TextField, useForm } from '@/components/forms';
import { confirm, Fact, RecordCard, ShortList } from '@/components/shared';
import { useApprovePromoter, useRefusePromoter, useWaitingPromoters } from '@/hooks/operator';

function Application({ promoter }: { promoter: PromoterForReview }): ReactNode {
  const { t } = useTranslation();
  const facts = { ...promoter, iban: inFours(promoter.iban ?? '') };
  return (
    <Panel>
      {(['iban', 'federation', 'vatNumber', 'address'] as const).map(
        (field) =>
          !!facts[field] && <Fact key={field} label={t(`promoter.field.${field}`)} value={facts[field]} />,
      )}
    </Panel>
  );
}

function RefuseSheet({ promoter, onClose }: { promoter: PromoterForReview; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync } = useRefusePromoter(promoter.id);
  const form = useForm({
    schema: refusalInput,
    defaultValues: { reason: '' },
    draft: { name: promoter.id },
    onSubmit: ({ reason }) => mutateAsync({ reason, version: promoter.version }).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('operator.promoters.refuseTitle', { name: promoter.accountHolder })}
      submit={{ label: t('operator.promoters.refuse'), variant: 'dangerFilled' }}
      onClose={onClose}
    >
      <Application promoter={promoter} />
      <TextField
        control={form.control}
        name="reason"
        multiline
        label={t('operator.promoters.reason')}
        hint={t('operator.promoters.reasonHint')}
      />
    </FormSheet>
  );
}

function PromoterCard({ promoter }: { promoter: PromoterForReview }): ReactNode {
  const { t } = useTranslation();
  const approve = useApprovePromoter();
  const name = promoter.accountHolder;
  const [refusing, setRefusing] = useState(false);
  const named = (label: string) => ({ label, 'aria-label': `${label}: ${name}`, writes: true });

  async function ask(): Promise<void> {
    const question = {
      title: t('operator.promoters.approveTitle', { name }),
      message: `${t('operator.promoters.approveMessage')}\n\n${inFours(promoter.iban ?? '')}`,
      confirmLabel: t('operator.promoters.approve'),
    };
    if (await confirm({ ...question, icon: 'verified' })) approve.mutate(promoter);
  }

  return (
    <RecordCard
      icon="business"
      title={name}
      subtitle={promoter.punycodeDomain ? `${promoter.email} (${promoter.punycodeDomain})` : promoter.email}
      trailing={
        !promoter.emailVerified && (
          <Badge tone="warning" icon="mail-outline" label={t('operator.promoters.unverified')} />
        )
      }
      actions={[
        { ...named(t('operator.promoters.refuse')), variant: 'outline', onPress: () => setRefusing(true) },
        { ...named(t('operator.promoters.approve')), busy: approve.isPending, onPress: ask },
      ]}
    >
      <Application promoter={promoter} />
      {refusing && <RefuseSheet promoter={promoter} onClose={() => setRefusing(false)} />}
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
