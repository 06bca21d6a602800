import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeLook, Row, Text } from '@/components/common';
import type { FeedStatus } from '@/hooks/boxes';
import { useFormat } from '@/i18n/use-format';

import { useFigureScale } from './use-figure-scale';

const looks: Record<FeedStatus, BadgeLook> = {
  live: { tone: 'accent', icon: 'sensors' },
  reconnecting: { tone: 'warning', icon: 'sync' },
  offline: { tone: 'danger', icon: 'cloud-off' },
};

/** Says whether the figures are live. Offline, the page's header gives their time. */
export function FeedBadge({ status, updatedAt }: { status: FeedStatus; updatedAt: number }): ReactNode {
  const { t } = useTranslation();
  const time = useFormat().clock(updatedAt);
  return (
    <Row wrap role="status" aria-label={t('boxes.feed.label')} style={{ flexShrink: 1 }}>
      <Badge large={useFigureScale().far} {...looks[status]} label={t(`boxes.feed.${status}`)} />
      {status === 'reconnecting' && (
        <Text variant="small" tone="muted">
          {t('common.lastUpdated', { time })}
        </Text>
      )}
    </Row>
  );
}
