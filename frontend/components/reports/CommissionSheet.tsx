import type { GalaReport, Payout } from '@csm/contract/schemas/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Panel, Row } from '@/components/common';
import { confirm, Fact, Sheet } from '@/components/shared';
import { useRecordPayout, useUndoPayout } from '@/hooks/reports';
import { useFormat } from '@/i18n/use-format';

import { directionOf, PaidBadge, PayoutHistory, StatementButton } from './Payouts';

interface CommissionSheetProps {
  eventId: string;
  report: GalaReport;
  gym: GalaReport['gyms'][number];
  onClose: () => void;
}

/** One gym's commission, for its promoter to settle. */
export function CommissionSheet({ eventId, report, gym, onClose }: CommissionSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { gymId, name, outstandingCents = 0, payouts = [] } = gym;
  const [record, undo] = [useRecordPayout(eventId, gymId), useUndoPayout(eventId, gymId)];
  const money = (cents: number): string => format.money(Math.abs(cents), report.currency);
  const direction = directionOf(outstandingCents);
  const markLabel = t(`reports.commission.${direction}.mark`);
  const last = payouts.filter(({ undoneAt }) => !undoneAt).at(-1);

  async function askToMark(): Promise<void> {
    const title = t(`reports.commission.${direction}.question`, {
      gym: name,
      amount: money(outstandingCents),
    });
    const message = t('reports.commission.gymSees');
    if (await confirm({ icon: 'payments', title, message, confirmLabel: markLabel }))
      record.mutate({ amountCents: outstandingCents });
  }

  async function askToUndo({ id, amountCents }: Payout): Promise<void> {
    const title = t('reports.commission.undoQuestion');
    const message = t(`reports.commission.${directionOf(amountCents)}.entry`, { amount: money(amountCents) });
    if (await confirm({ icon: 'undo', title, message, confirmLabel: t('reports.commission.undo') }))
      undo.mutate(id);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <PaidBadge balance={gym} currency={report.currency} />
      <Panel>
        <Fact label={t('reports.sold')} value={format.number(gym.tickets)} />
        <Fact label={t('reports.revenue')} value={money(gym.revenueCents)} />
        <Fact
          total
          label={t('reports.rate', { percent: format.number(report.commissionPercent) })}
          value={money(gym.commissionCents)}
        />
      </Panel>
      <PayoutHistory payouts={payouts} currency={report.currency} />
      {outstandingCents !== 0 && (
        <Button writes icon="done" label={markLabel} busy={record.isPending} onPress={askToMark} />
      )}
      <Row wrap align="stretch">
        <StatementButton of={{ reader: 'promoter', eventId, gymId }} gym={name} gala={report.event.name} />
        {last && (
          <Button
            small
            grow
            writes
            variant="outline"
            icon="undo"
            label={t('reports.commission.undo')}
            busy={undo.isPending}
            onPress={() => askToUndo(last)}
          />
        )}
      </Row>
    </Sheet>
  );
}
