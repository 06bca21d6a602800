import type { CommissionBalance, Payout } from '@csm/contract/schemas/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Button } from '@/components/common';
import { Timeline } from '@/components/shared';
import { type StatementOf, useCommissionStatement } from '@/hooks/reports';
import { useFormat } from '@/i18n/use-format';

/** A copy that version 0.1.0 stored on the device has only the commission. */
type Balance = Pick<CommissionBalance, 'commissionCents'> & Partial<Pick<CommissionBalance, 'paidCents'>>;

export function PaidBadge({ balance, currency }: { balance: Balance; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { commissionCents, paidCents = 0 } = balance;
  const amount = useFormat().money(Math.abs(commissionCents - paidCents), currency);
  if (paidCents === 0)
    return (
      commissionCents > 0 && <Badge tone="warning" icon="schedule" label={t('reports.commission.unpaid')} />
    );
  if (paidCents === commissionCents)
    return <Badge tone="accent" icon="check-circle" label={t('reports.commission.paid')} />;
  return paidCents < commissionCents ? (
    <Badge tone="warning" icon="schedule" label={t('reports.commission.outstanding', { amount })} />
  ) : (
    <Badge tone="info" icon="undo" label={t('reports.commission.overpaid', { amount })} />
  );
}

export const directionOf = (cents: number): 'pay' | 'giveBack' => (cents < 0 ? 'giveBack' : 'pay');

interface HistoryProps {
  /** Only the promoter is told who made each mark. */
  payouts?: (Omit<Payout, 'recordedByName' | 'undoneByName'> & Partial<Payout>)[];
  currency: string;
}

export function PayoutHistory({ payouts = [], currency }: HistoryProps): ReactNode {
  const { t } = useTranslation();
  const { money, deviceTime } = useFormat();
  const detail = (at: string, name?: string | null): string =>
    [deviceTime(at), name].filter(Boolean).join(' · ');
  const steps = payouts.flatMap(({ amountCents, createdAt, recordedByName, undoneAt, undoneByName }) => {
    const amount = money(Math.abs(amountCents), currency);
    const title = t(`reports.commission.${directionOf(amountCents)}.entry`, { amount });
    const marked = {
      icon: 'done',
      tone: 'accent',
      title,
      detail: detail(createdAt, recordedByName),
    } as const;
    if (!undoneAt) return [marked];
    const undone = { title: t('reports.commission.undone'), detail: detail(undoneAt, undoneByName) };
    return [marked, { icon: 'undo', tone: 'warning', ...undone } as const];
  });
  return steps.length > 0 && <Timeline steps={steps} />;
}

export function StatementButton({
  of,
  gym,
  gala,
}: {
  of: StatementOf;
  gym: string;
  gala: string;
}): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useCommissionStatement(of);
  const label = t('reports.commission.statement');
  return (
    <Button
      small
      grow
      writes
      variant="outline"
      icon="picture-as-pdf"
      label={label}
      aria-label={`${label}: ${of.reader === 'gym' ? gala : gym}`}
      busy={isPending}
      onPress={() => mutate(`${t('reports.commission.file', { gym, gala })}.pdf`)}
    />
  );
}
