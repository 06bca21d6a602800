import type { ExpiryState } from '@csm/contract/schemas/codes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Panel, type CardProps } from '@/components/common';
import { Figure } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

import { ExpiryBadge, standingLooks } from './Standing';

interface ExpiryCardProps extends CardProps {
  state: ExpiryState;
  lastDay: string;
  daysLeft: number | null;
}

/** A licence or a certification, with its last day in the colour of its state. */
export function ExpiryCard({ state, lastDay, daysLeft, ...card }: ExpiryCardProps): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormat();
  const { tone } = standingLooks[state];
  const countdown = daysLeft
    ? t('fighter.expiry.daysLeft', { count: daysLeft })
    : t('fighter.expiry.lastDay');
  return (
    <Card {...card} tone={tone} trailing={<ExpiryBadge state={state} />}>
      <Panel>
        <Figure
          caption={t(state === 'expired' ? 'fighter.expiry.wasValidUntil' : 'fighter.expiry.validUntil')}
          value={day(lastDay)}
          tone={state === 'valid' ? undefined : tone}
          hint={state === 'expiring' ? countdown : undefined}
        />
      </Panel>
    </Card>
  );
}
