import type { BoxesSnapshot, TillSnapshot } from '@csm/contract/schemas/boxes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LatestOrders } from '@/components/boxes/LatestOrders';
import { Card, Row, Segments, Stack } from '@/components/common';
import { OrderSum } from '@/components/orders/OrderSum';
import { Page } from '@/components/shared';
import { useLayout } from '@/components/theme';

import { PendingOrder } from './PendingOrder';
import { SaleButton } from './SaleButton';
import { SaleChoices } from './SaleChoices';
import { SoldSheet } from './SoldSheet';
import { type Sold, useSale } from './use-sale';

const tasks = ['sale', 'pending'] as const;
const RECENT_ORDERS = 4;

/** The cashier's page: choices on the left, and the sum with the latest sales on the right or in the foot. */
export function Till({
  snapshot,
  notice,
}: {
  snapshot: TillSnapshot | BoxesSnapshot;
  notice: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { phone } = useLayout();
  const [task, setTask] = useState<(typeof tasks)[number]>('sale');
  const [sold, setSold] = useState<Sold>();
  const sale = useSale(snapshot, setSold);
  const { eventId, currency } = snapshot;
  const button = task === 'sale' && <SaleButton sale={sale} currency={currency} />;

  return (
    <Page
      banner
      width="browse"
      title={t('boxes.boxOffice')}
      subtitle={snapshot.gala.name}
      foot={phone && button}
    >
      {notice}
      <Row gap="lg" align="start">
        <Stack grow>
          <Segments
            label={t('boxes.boxOffice')}
            options={tasks.map((value) => ({ value, label: t(`boxes.till.${value}`) }))}
            value={task}
            onChange={setTask}
          />
          {task === 'sale' ? (
            <SaleChoices snapshot={snapshot} sale={sale} />
          ) : (
            <PendingOrder eventId={eventId} onPaid={setSold} />
          )}
        </Stack>
        {!phone && (
          <Stack style={{ width: '42%' }}>
            {button && (
              <Card title={t('boxes.till.summary')} icon="shopping-cart">
                <OrderSum lines={sale.lines} totalCents={sale.totalCents} currency={currency} />
                {button}
              </Card>
            )}
            {'latestOrders' in snapshot && (
              <LatestOrders
                snapshot={{ ...snapshot, latestOrders: snapshot.latestOrders.slice(0, RECENT_ORDERS) }}
              />
            )}
          </Stack>
        )}
      </Row>
      {sold && <SoldSheet {...sold} onClose={() => setSold(undefined)} />}
    </Page>
  );
}
