import type { BankCredit } from '@csm/contract/schemas/statements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common';
import { confirm } from '@/components/shared';
import { useReopenCredit } from '@/hooks/credits';

import { TransferCard, TransferRow } from './TransferCard';

function outcomeOf({
  state,
  reason,
  debit,
}: BankCredit): 'duplicate' | 'dismissed' | 'takenBack' | 'marked' | 'booked' {
  if (state === 'dismissed') return reason === 'possible_duplicate' ? 'duplicate' : 'dismissed';
  if (debit) return 'takenBack';
  return reason === 'marked_paid' ? 'marked' : 'booked';
}

/** A credit that was dealt with, by hand or by its import. */
export function SettledCard({ credit }: { credit: BankCredit }): ReactNode {
  const { t } = useTranslation();
  const reopen = useReopenCredit();
  const outcome = outcomeOf(credit);

  async function undo(): Promise<void> {
    const changesOrders = credit.state === 'recorded' && credit.payments.length > 0;
    const question = { title: t('statements.undoQuestion'), message: t('statements.undoEffect') };
    if (
      !changesOrders ||
      (await confirm({ ...question, danger: true, confirmLabel: t('statements.undo') }))
    ) {
      reopen.mutate({ id: credit.id, settledAt: credit.settledAt });
    }
  }

  return (
    <TransferCard
      credit={credit}
      actions={[
        { label: t('statements.undo'), icon: 'undo', variant: 'outline', writes: true, onPress: undo },
      ]}
    >
      {outcome !== 'booked' && (
        <Text variant="small" tone="muted">
          {t(`statements.settled.${outcome}`)}
        </Text>
      )}
      {credit.related && (outcome === 'duplicate' || outcome === 'takenBack') && (
        <TransferRow transfer={credit.related} />
      )}
    </TransferCard>
  );
}
