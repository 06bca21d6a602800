import type { Entrant } from '@csm/contract/schemas/registrations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Row, Text } from '@/components/common';
import { ListRow } from '@/components/shared';
import { useLayout } from '@/components/theme';

import { FitnessBadge, StateBadge } from './badges';
import { useBoardLabels } from './use-board-labels';

interface FighterRowProps {
  entrant: Entrant;
  opponent?: Entrant;
  /** Absent on a board that is closed. */
  onActions?: (entrant: Entrant) => unknown;
}

export function FighterRow({ entrant, opponent, onActions }: FighterRowProps): ReactNode {
  const { t } = useTranslation();
  const words = useBoardLabels();
  const { phone } = useLayout();
  const name = words.name(entrant);
  return (
    <Card role="group" aria-label={name}>
      <ListRow
        title={name}
        subtitle={[words.build(entrant), entrant.gymName].join(phone ? '\n' : ' · ')}
        trailing={
          onActions && (
            <Button
              small
              variant="outline"
              label={t('board.actions')}
              aria-label={`${t('board.actions')}: ${name}`}
              onPress={() => onActions(entrant)}
            />
          )
        }
      >
        <Row wrap>
          <StateBadge state={entrant.state} />
          {opponent && (
            <Text variant="small" tone="muted">
              {t('board.against', { name: words.name(opponent) })}
            </Text>
          )}
          <FitnessBadge entrant={entrant} />
        </Row>
      </ListRow>
    </Card>
  );
}
