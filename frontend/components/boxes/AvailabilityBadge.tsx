import { availabilityOf, type Availability } from '@csm/contract/rules/box-state';
import type { Stock } from '@csm/contract/schemas/boxes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeLook } from '@/components/common';

const availabilityLooks: Record<Exclude<Availability, 'available'>, BadgeLook> = {
  nearlySoldOut: { tone: 'warning', icon: 'local-fire-department' },
  allHeld: { tone: 'warning', icon: 'hourglass-top' },
  soldOut: { tone: 'danger', icon: 'do-not-disturb-on' },
};

/** Nothing while plenty of seats are left. */
export function AvailabilityBadge({
  stock,
  large,
}: {
  stock: Pick<Stock, 'capacity' | 'held' | 'remaining'>;
  large?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const availability = availabilityOf(stock);
  return (
    availability !== 'available' && (
      <Badge large={large} {...availabilityLooks[availability]} label={t(`boxes.state.${availability}`)} />
    )
  );
}
