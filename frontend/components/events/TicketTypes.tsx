import type { ShopTicketType } from '@csm/contract/schemas/events';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, Row, Stack, Text } from '@/components/common';
import { useFormat } from '@/i18n/use-format';

import { usePrice } from './EventParts';

/** From here down, the count of seats left is a warning. */
const FEW = 20;

interface TicketTypesProps {
  types: ShopTicketType[];
  /** A control after each type, such as its stepper. */
  control?: (type: ShopTicketType) => ReactNode;
}

export function TicketTypes({ types, control }: TicketTypesProps): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormat();
  const price = usePrice();

  function stock({ remaining, paused }: ShopTicketType): ReactNode {
    const tone = remaining === 0 ? 'danger' : paused || remaining <= FEW ? 'warning' : 'muted';
    const left = t('events.left', { count: remaining, seats: number(remaining) });
    return (
      <Text variant="small" tone={tone}>
        {remaining === 0 ? t('events.soldOut') : paused ? t('events.paused') : left}
      </Text>
    );
  }

  return types.map((type, place) => {
    const amount = (
      <Text variant="card" tone="accent">
        {price(type.priceCents, type.currency)}
      </Text>
    );
    return (
      <Fragment key={type.id}>
        {place > 0 && <Divider />}
        <Row gap="md">
          <Stack gap="none" grow>
            <Text variant="card">{type.name}</Text>
            <Row wrap style={{ rowGap: 0 }}>
              {control && amount}
              {stock(type)}
            </Row>
          </Stack>
          {control ? control(type) : amount}
        </Row>
      </Fragment>
    );
  });
}
