import type { ImportOutcome } from '@csm/contract/schemas/statements';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Grid, Panel } from '@/components/common';
import { Figure, type FigureProps } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

/** Always says how many orders were paid and what is left to do, and the rest only if it happened. */
export function ImportResult({ outcome }: { outcome: ImportOutcome }): ReactNode {
  const { t } = useTranslation();
  const { money, number } = useFormat();
  const navigation = useNavigation();
  const count = (
    name: Exclude<keyof ImportOutcome, 'owed' | 'matched' | 'unmatched'>,
    tone?: FigureProps['tone'],
  ): FigureProps => ({
    caption: t(`statements.result.${name}`),
    value: number(outcome[name]),
    tone,
  });
  const owed = outcome.owed.map(({ amountCents, currency }) => money(amountCents, currency)).join(' + ');
  const figures: (FigureProps | false)[] = [
    count('ordersPaid'),
    outcome.ordersPartlyPaid > 0 && count('ordersPartlyPaid'),
    owed !== '' && { caption: t('statements.result.owed'), value: owed, tone: 'warning' },
    outcome.takenBack > 0 && count('takenBack', 'danger'),
    outcome.ordersReversed > 0 && count('ordersReversed', 'danger'),
    count('toReview'),
    outcome.repeated > 0 && count('repeated'),
  ];
  return (
    <Panel role="status">
      <Grid minWidth={120}>
        {figures.map((figure) => figure && <Figure key={figure.caption} {...figure} />)}
      </Grid>
      {owed !== '' && (
        <Button
          small
          variant="outline"
          label={t('statements.result.seeOwed')}
          onPress={() => navigation.navigate('Owed')}
        />
      )}
    </Panel>
  );
}
