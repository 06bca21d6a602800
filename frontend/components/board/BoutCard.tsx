import { type CornerName, corners } from '@csm/contract/rules/pairing';
import type { Bout } from '@csm/contract/schemas/matches';
import type { Entrant } from '@csm/contract/schemas/registrations';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Grid, Panel, Text } from '@/components/common';
import { Notice, RecordCard } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

import { BoutBadge, FitnessBadge } from './badges';
import { useBoardLabels } from './use-board-labels';

export function Corner({ corner, entrant }: { corner: CornerName; entrant: Entrant }): ReactNode {
  const { t } = useTranslation();
  const words = useBoardLabels();
  const { weight } = useFormat();
  const tone = corner === 'red' ? 'danger' : 'info';
  return (
    <Panel role="group" aria-label={t(`board.${corner}`)} tone={tone} gap="xs" style={{ flexGrow: 1 }}>
      <Text variant="caption" tone={tone}>
        {t(`board.${corner}`)}
      </Text>
      <Text variant="card">{words.name(entrant)}</Text>
      <Text variant="tiny">{entrant.gymName}</Text>
      <Text variant="label">{weight(entrant.weightKg)}</Text>
      <Text variant="tiny">{words.build({ gender: entrant.gender, age: entrant.age })}</Text>
      <FitnessBadge entrant={entrant} />
    </Panel>
  );
}

interface BoutCardProps extends Omit<ComponentProps<typeof RecordCard>, 'facts'> {
  bout: Bout;
}

/** Headed by its category and class, unless a list of several galas gives it a `title`. */
export function BoutCard({ bout, title, ...card }: BoutCardProps): ReactNode {
  const words = useBoardLabels();
  const terms = words.terms(bout);
  return (
    <RecordCard
      title={title ?? words.division(bout)}
      subtitle={terms}
      trailing={<BoutBadge status={bout.status} />}
      {...card}
    >
      <Grid minWidth={120} gap="sm">
        {corners.map((corner) => (
          <Corner key={corner} corner={corner} entrant={bout[corner]} />
        ))}
      </Grid>
      {!!title && <Text variant="label">{`${words.division(bout)} · ${terms}`}</Text>}
      {bout.warnings.length > 0 && <Notice tone="warning" message={words.warnings(bout.warnings, bout)} />}
    </RecordCard>
  );
}
