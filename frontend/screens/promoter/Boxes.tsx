import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/boxes/Box';
import { EvenColumns } from '@/components/boxes/EvenColumns';
import { FeedBadge } from '@/components/boxes/FeedBadge';
import { LatestOrders } from '@/components/boxes/LatestOrders';
import { ShopBadge } from '@/components/boxes/ShopBadge';
import { SimulatedBuyers } from '@/components/boxes/SimulatedBuyers';
import { Totals } from '@/components/boxes/Totals';
import { useFigureScale } from '@/components/boxes/use-figure-scale';
import { useGalaLinks } from '@/components/boxes/use-gala-links';
import { Button, Row } from '@/components/common';
import { chooseAction, Empty, NotLoaded, Page } from '@/components/shared';
import { useLayout } from '@/components/theme';
import { useBoxes } from '@/hooks/boxes';
import { useIsDemo } from '@/hooks/server';
import { useFormat } from '@/i18n/use-format';
import { useStayAwake } from '@/platform/use-stay-awake';
import { isWithheld } from '@/api/api-error';
import type { ScreenProps } from '@/routing/types';

export function Boxes({ route, navigation }: ScreenProps<'Boxes'>): ReactNode {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const { clock, venueTime } = useFormat();
  const { phone } = useLayout();
  const { boxWidth } = useFigureScale();
  const { query, status } = useBoxes(eventId);
  const links = useGalaLinks(eventId);
  const demo = useIsDemo();
  useStayAwake();

  const snapshot = query.data;
  if (!snapshot || isWithheld(query.error)) {
    return (
      <Page banner width="wall" title={t('boxes.title')}>
        <NotLoaded query={query} />
      </Page>
    );
  }

  const { gala, boxes } = snapshot;
  const selling = gala.status === 'published';
  return (
    <Page
      banner
      width="wall"
      title={gala.name}
      // The header stays in view when the badge has scrolled away.
      subtitle={
        status === 'offline'
          ? t('common.offlineSince', { time: clock(query.dataUpdatedAt) })
          : venueTime(gala.startsAtLocal)
      }
      actions={[
        selling && {
          label: t('boxes.boxOffice'),
          icon: 'point-of-sale',
          onPress: () => navigation.navigate('BoxOffice', { eventId }),
        },
      ]}
      foot={demo && selling && !gala.past && <SimulatedBuyers eventId={eventId} />}
    >
      <Row wrap={!phone} justify="between">
        <Row wrap style={{ flexShrink: 1 }}>
          <FeedBadge status={status} updatedAt={query.dataUpdatedAt} />
          <ShopBadge gala={gala} />
        </Row>
        {phone ? (
          <Button
            small
            variant="outline"
            icon="more-horiz"
            label={t('boxes.manage')}
            onPress={() => chooseAction(links, { title: gala.name })}
          />
        ) : (
          <Row wrap gap="none" style={{ flexShrink: 1 }}>
            {links.map((link) => (
              <Button key={link.label} small variant="quiet" {...link} />
            ))}
          </Row>
        )}
      </Row>
      {boxes.length === 0 ? (
        <Empty
          icon="confirmation-number"
          title={t('boxes.empty.title')}
          message={t('boxes.empty.message')}
          action={{
            label: t('boxes.empty.action'),
            onPress: () => navigation.navigate('GalaEdit', { eventId }),
          }}
        />
      ) : (
        <>
          <Totals snapshot={snapshot} />
          <EvenColumns minWidth={boxWidth}>
            {boxes.map((box) => (
              <Box key={box.ticketTypeId} box={box} gala={gala} />
            ))}
          </EvenColumns>
          <LatestOrders snapshot={snapshot} />
        </>
      )}
    </Page>
  );
}
