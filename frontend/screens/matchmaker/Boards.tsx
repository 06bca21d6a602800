import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Row, Segments } from '@/components/common';
import { EventStrip } from '@/components/events/EventParts';
import { Page, PagedList } from '@/components/shared';
import { useBoards } from '@/hooks/board';
import type { ScreenProps } from '@/routing/types';
import { useAccount } from '@/session';

const periods = ['coming', 'finished'] as const;

export function Boards({ navigation }: ScreenProps<'Boards'>): ReactNode {
  const { t } = useTranslation();
  const email = useAccount()?.email;
  const [when, setWhen] = useState<(typeof periods)[number]>('coming');
  return (
    <Page banner title={t('common.nav.boards')} subtitle={t('board.boards.subtitle')} scroll={false}>
      <PagedList
        query={useBoards(when)}
        keyOf={({ id }) => id}
        header={
          <Segments
            label={t('common.nav.boards')}
            options={periods.map((value) => ({ value, label: t(`board.boards.${value}`) }))}
            value={when}
            onChange={setWhen}
          />
        }
        empty={
          when === 'coming'
            ? {
                icon: 'mark-email-unread',
                title: t('board.boards.empty'),
                message: t('board.boards.emptyHint', { email }),
              }
            : { icon: 'history', title: t('board.boards.noneFinished') }
        }
        renderItem={(gala) => (
          <Card onPress={() => navigation.navigate('Board', { eventId: gala.id })}>
            <EventStrip event={gala} />
            <Row wrap>
              {gala.status !== 'published' && (
                <Badge tone="neutral" icon="flag" label={t(`codes.galaStatus.${gala.status}`)} />
              )}
              <Badge
                tone="info"
                icon="person-search"
                label={t('board.boards.unpaired', { count: gala.unpaired })}
              />
              <Badge tone="accent" icon="sports-mma" label={t('board.boards.bouts', { count: gala.bouts })} />
            </Row>
          </Card>
        )}
      />
    </Page>
  );
}
