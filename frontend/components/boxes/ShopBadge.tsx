import type { BoxesSnapshot } from '@csm/contract/schemas/boxes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeLook } from '@/components/common';

const looks = {
  draft: { tone: 'neutral', icon: 'edit-note' },
  cancelled: { tone: 'danger', icon: 'event-busy' },
  finished: { tone: 'neutral', icon: 'flag' },
  running: { tone: 'info', icon: 'sports-mma' },
  open: { tone: 'accent', icon: 'storefront' },
  closed: { tone: 'warning', icon: 'pause-circle' },
} satisfies Record<string, BadgeLook>;

/** Where a gala stands for its promoter. */
export function ShopBadge({ gala }: { gala: BoxesSnapshot['gala'] }): ReactNode {
  const { t } = useTranslation();
  if (gala.status !== 'published')
    return <Badge {...looks[gala.status]} label={t(`codes.galaStatus.${gala.status}`)} />;
  const shop = gala.past ? 'running' : gala.ticketsOnSale ? 'open' : 'closed';
  return <Badge {...looks[shop]} label={t(`boxes.shop.${shop}`)} />;
}
