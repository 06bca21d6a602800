import type { ReactNode } from 'react';

import { Button, type ButtonProps, Card, type CardProps, Grid, Panel, Row } from '@/components/common';

import { Figure, type FigureProps } from './Figure';

interface RecordCardProps extends CardProps {
  facts?: (FigureProps | false)[];
  /** Only those that the record's state allows. A card with actions takes no `onPress`. */
  actions?: (ButtonProps | false)[];
}

/** An order, an entry or a bout: a heading with a badge as `trailing`, a panel of facts, and its actions. */
export function RecordCard({ facts = [], actions = [], children, ...card }: RecordCardProps): ReactNode {
  return (
    <Card {...card}>
      {facts.some(Boolean) && (
        <Panel>
          <Grid minWidth={120}>
            {facts.map((fact) => fact && <Figure key={fact.caption} size="card" {...fact} />)}
          </Grid>
        </Panel>
      )}
      {children}
      {actions.some(Boolean) && (
        <Row wrap align="stretch">
          {actions.map((action) => action && <Button key={action.label} small grow {...action} />)}
        </Row>
      )}
    </Card>
  );
}
