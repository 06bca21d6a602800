import { inFours } from '@csm/contract/rules/grouping';
import type { BankCredit } from '@csm/contract/schemas/statements';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel, Text } from '@/components/common';
import { confirm, Notice, RecordCard } from '@/components/shared';
import { useDismissCredit } from '@/hooks/statements';
import { useFormat } from '@/i18n/use-format';

export function CreditCard({ credit, onAssign }: { credit: BankCredit; onAssign: () => void }): ReactNode {
  const { t } = useTranslation();
  const { day, money } = useFormat();
  const navigation = useNavigation();
  const dismiss = useDismissCredit();
  const { orderId, reason } = credit;
  const takenBack = reason === 'taken_back';
  const amount = money(takenBack ? -credit.amountCents : credit.amountCents, credit.currency);
  const payer = credit.payerName || t('statements.unknownPayer');

  async function askToDismiss(): Promise<void> {
    const question = {
      title: t('statements.dismissQuestion', { amount }),
      message: t('statements.dismissEffect'),
    };
    if (await confirm({ ...question, icon: 'visibility-off', confirmLabel: t('statements.dismiss') }))
      dismiss.mutate(credit.id);
  }

  return (
    <RecordCard
      role="group"
      aria-label={`${payer}, ${amount}`}
      icon="account-balance"
      tone={takenBack ? 'danger' : 'warning'}
      title={payer}
      subtitle={[credit.bookedOn && day(credit.bookedOn), inFours(credit.payerIban)]
        .filter(Boolean)
        .join(' · ')}
      trailing={<Text variant="section">{amount}</Text>}
      actions={[
        { label: t('statements.dismiss'), variant: 'outline', writes: true, onPress: askToDismiss },
        orderId !== null && {
          label: t('statements.openOrder'),
          variant: 'outline',
          onPress: () => navigation.navigate('OrderDetail', { orderId }),
        },
        !takenBack && {
          label: t('statements.assign'),
          variant: 'outline',
          icon: 'link',
          writes: true,
          onPress: onAssign,
        },
      ]}
    >
      {credit.description !== '' && (
        <Panel>
          <Text selectable variant="small">
            {credit.description}
          </Text>
        </Panel>
      )}
      {reason && (
        <Notice tone={takenBack ? 'danger' : 'neutral'} message={t(`statements.reason.${reason}`)} />
      )}
    </RecordCard>
  );
}
