import type { StatementPreview } from '@csm/contract/schemas/bank-layouts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Grid, Panel, Text } from '@/components/common';
import { Figure, ListRow } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

const SHOWN_AT_FIRST = 3;

export function PreviewedCredits({ preview }: { preview: StatementPreview }): ReactNode {
  const { t } = useTranslation();
  const { day, money, number } = useFormat();
  const [all, setAll] = useState(false);
  const shown = all ? preview.credits : preview.credits.slice(0, SHOWN_AT_FIRST);
  const hidden = preview.creditCount - shown.length;
  const counts = (['creditCount', 'takenBack', 'debits', 'unbooked'] as const).filter(
    (count) => count !== 'takenBack' || preview.takenBack > 0,
  );
  return (
    <>
      <Panel role="status">
        <Grid minWidth={80}>
          {counts.map((count) => (
            <Figure key={count} caption={t(`bankFiles.counts.${count}`)} value={number(preview[count])} />
          ))}
        </Grid>
        <Text variant="small" tone="muted">
          {t('bankFiles.leftOut')}
        </Text>
      </Panel>
      {shown.map((credit, place) => (
        <ListRow
          key={place}
          title={credit.payerName || t('statements.unknownPayer')}
          subtitle={[credit.bookedOn && day(credit.bookedOn), credit.description].filter(Boolean).join(' · ')}
          trailing={<Text variant="card">{money(credit.amountCents, credit.currency)}</Text>}
        />
      ))}
      {hidden > 0 &&
        (all ? (
          <Text variant="small" tone="muted">
            {t('bankFiles.more', { number: number(hidden) })}
          </Text>
        ) : (
          <Button small variant="outline" label={t('bankFiles.showMore')} onPress={() => setAll(true)} />
        ))}
    </>
  );
}
