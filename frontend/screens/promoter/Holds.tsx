import type { GalaHolds } from '@csm/contract/schemas/holds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '@/api/use-online';
import { Card, Divider, Grid, Heading, Row, Stack, Text, Toggle } from '@/components/common';
import { holdFigures } from '@/components/orders/order-labels';
import { OriginCard } from '@/components/orders/OriginCard';
import { ReleaseUnpaid } from '@/components/orders/ReleaseUnpaid';
import { Empty, Figure, Loaded, Page } from '@/components/shared';
import { useHolds, useSaveHoldSettings } from '@/hooks/holds';
import type { ScreenProps } from '@/routing/types';

interface PartProps {
  eventId: string;
  holds: GalaHolds;
}

function Summary({ eventId, holds }: PartProps): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const save = useSaveHoldSettings(eventId);
  return (
    <Card>
      <Grid minWidth={120}>
        {holdFigures(holds).map((figure) => (
          <Figure key={figure.caption} {...figure} />
        ))}
      </Grid>
      {holds.heldSeats + holds.unconfirmedOrders > 0 && (
        <Row>
          <ReleaseUnpaid eventId={eventId} />
        </Row>
      )}
      {!holds.past && (
        <>
          <Divider />
          <Toggle
            label={t('orders.holds.askAll')}
            hint={t('orders.holds.askAllHint', { seats: holds.networkShare })}
            value={(save.isPending ? save.variables : holds).confirmByMail}
            disabled={!online || save.isPending}
            onChange={(confirmByMail) => save.mutate({ confirmByMail })}
          />
        </>
      )}
    </Card>
  );
}

function Origins({ eventId, holds: { origins, originCount, past } }: PartProps): ReactNode {
  const { t } = useTranslation();
  if (origins.length === 0)
    return <Empty icon="event-seat" title={t('orders.holds.none')} message={t('orders.holds.noneHint')} />;
  return (
    <>
      <Stack gap="xs">
        <Heading>{t('orders.holds.byOrigin')}</Heading>
        <Text variant="small" tone="muted">
          {t('orders.holds.byOriginHint')}
        </Text>
      </Stack>
      <Grid minWidth={300} gap="lg">
        {origins.map((group) => (
          <OriginCard key={group.origin} eventId={eventId} group={group} cancellable={!past} />
        ))}
      </Grid>
      {originCount > origins.length && (
        <Text variant="small" tone="muted" align="center">
          {t('orders.holds.largest', { shown: origins.length, total: originCount })}
        </Text>
      )}
    </>
  );
}

export function Holds({ route }: ScreenProps<'Holds'>): ReactNode {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const query = useHolds(eventId);
  return (
    <Page banner title={t('orders.holds.title')} subtitle={query.data?.galaName} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(holds) => (
          <>
            <Summary eventId={eventId} holds={holds} />
            <Origins eventId={eventId} holds={holds} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
