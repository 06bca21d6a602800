import type { Order } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/common';
import { type OrderDocument, useOrderDocument } from '@/hooks/documents';

function DocumentButton({ order, kind }: { order: Order; kind: OrderDocument }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useOrderDocument(order.id, kind);
  return (
    <Button
      small
      grow
      writes
      variant="outline"
      icon="picture-as-pdf"
      label={t(`reports.invoice.${kind}`)}
      busy={isPending}
      onPress={() => mutate(`${t(`reports.invoice.file.${kind}`, { number: order.number })}.pdf`)}
    />
  );
}

export function InvoiceButtons({ order }: { order: Order }): ReactNode {
  if (!order.paidAt) return null;
  return (
    <Row wrap align="stretch">
      <DocumentButton order={order} kind="invoice" />
      {order.refundedCents > 0 && <DocumentButton order={order} kind="credit-note" />}
    </Row>
  );
}
