import type { ListedCredit } from '@csm/contract/schemas/statements';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { confirm, Notice } from '@/components/shared';
import { useDismissCredit, useKeepAsSeparate, useTakeBack } from '@/hooks/credits';
import { useFormat } from '@/i18n/use-format';

import { SuggestedOrder } from './SuggestedOrder';
import { TransferCard, TransferRow } from './TransferCard';

/** A credit that waits for review. */
export function CreditCard({ credit, onAssign }: { credit: ListedCredit; onAssign: () => void }): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const navigation = useNavigation();
  const dismiss = useDismissCredit();
  const separate = useKeepAsSeparate();
  const takeBack = useTakeBack();
  const { id, orderId, reason, debit, related, suggestions } = credit;
  const amount = money(debit ? -credit.amountCents : credit.leftCents, credit.currency);
  const doubled = reason === 'possible_duplicate';
  const outline = { variant: 'outline', writes: true } as const;

  async function askToDismiss(): Promise<void> {
    const question = {
      title: t('statements.dismissQuestion', { amount }),
      message: t('statements.dismissEffect'),
    };
    if (await confirm({ ...question, icon: 'visibility-off', confirmLabel: t('statements.dismiss') }))
      dismiss.mutate(id);
  }

  async function askToTakeBack(creditId: string): Promise<void> {
    const question = { title: t('statements.takeBackQuestion'), message: t('statements.takeBackEffect') };
    if (await confirm({ ...question, danger: true, confirmLabel: t('statements.takeBack') }))
      takeBack.mutate({ id, creditId });
  }

  return (
    <TransferCard
      credit={credit}
      actions={[
        doubled
          ? { ...outline, label: t('statements.sameTransfer'), onPress: () => dismiss.mutate(id) }
          : { ...outline, label: t('statements.dismiss'), onPress: askToDismiss },
        doubled && { ...outline, label: t('statements.separate'), onPress: () => separate.mutate(id) },
        orderId !== null &&
          suggestions.length === 0 && {
            label: t('statements.openOrder'),
            variant: 'outline',
            onPress: () => navigation.navigate('OrderDetail', { orderId }),
          },
        !debit && !doubled && { ...outline, label: t('statements.assign'), icon: 'link', onPress: onAssign },
      ]}
    >
      {reason && (
        <Notice tone={debit ? 'warning' : 'neutral'} message={t(`statements.reason.${reason}`, { amount })} />
      )}
      {doubled && related && <TransferRow transfer={related} />}
      {suggestions.map((suggestion) => (
        <SuggestedOrder
          key={`${id} ${suggestion.order.id} ${suggestion.marked}`}
          creditId={id}
          suggestion={suggestion}
        />
      ))}
      {credit.originals.map((original) => (
        <TransferRow
          key={original.id}
          transfer={original}
          trailing={
            <Button
              small
              {...outline}
              label={t('statements.takeBack')}
              onPress={() => askToTakeBack(original.id)}
            />
          }
        />
      ))}
    </TransferCard>
  );
}
