import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, type CardProps, Icon, Row, Text } from '@/components/common';
import { ListRow } from '@/components/shared';

interface CreditsProps extends Pick<CardProps, 'icon' | 'title' | 'subtitle'> {
  rows: { name: string; detail: string; amount: string; badge?: ReactNode; onPress?: () => void }[];
}

/** What the fighter links brought in, per fighter or per gym. */
export function Credits({ rows, ...card }: CreditsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card {...card}>
      {rows.length === 0 && <Text tone="muted">{t('reports.noLinkSales')}</Text>}
      {rows.map(({ name, detail, amount, badge, onPress }, place) => (
        <ListRow
          key={place}
          title={name}
          subtitle={detail}
          onPress={onPress}
          trailing={
            <Row gap="xs">
              <Text variant="card">{amount}</Text>
              {onPress && <Icon name="chevron-right" />}
            </Row>
          }
        >
          {badge}
        </ListRow>
      ))}
    </Card>
  );
}
