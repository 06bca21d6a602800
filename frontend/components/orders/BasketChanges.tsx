import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Stack } from '@/components/common';
import { Notice } from '@/components/shared';
import { useAnnouncement } from '@/components/shared/use-announcement';
import { useFormat } from '@/i18n/use-format';

import type { Basket } from './use-basket';

interface BasketChangesProps {
  basket: Basket;
  currency: string;
  onAccepted: () => void;
}

/** Stands in the place of the button that orders, until the changes are accepted. */
export function BasketChanges({ basket, currency, onAccepted }: BasketChangesProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const message = basket.changes
    .map(({ line: { name, qty, priceCents: before }, priceCents }) =>
      priceCents === undefined
        ? t('checkout.changed.withdrawn', { name, qty })
        : t('checkout.changed.price', {
            name,
            price: money(priceCents, currency),
            before: money(before, currency),
          }),
    )
    .join('\n');
  useAnnouncement(message);
  return (
    <Stack gap="sm">
      <Stack role="alert">
        <Notice tone="warning" title={t('checkout.changed.title')} message={message} />
      </Stack>
      <Button
        variant="outline"
        label={t('checkout.changed.accept')}
        onPress={() => {
          basket.accept();
          onAccepted();
        }}
      />
    </Stack>
  );
}
