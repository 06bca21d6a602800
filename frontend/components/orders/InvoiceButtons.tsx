import type { Order } from '@csm/contract/schemas/orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/common';
import { type OrderDocument, useOrderDocument } from '@/hooks/documents';

interface DocumentProps {
  order: Order;
  kind: OrderDocument;
  /** The number of an invoice that a reversal undid. */
  reversed?: number;
}

function DocumentButton({ order, kind, reversed }: DocumentProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useOrderDocument(order.id, kind, reversed);
  const number = reversed ? `${order.number}-${reversed}` : order.number;
  return (
    <Button
      small
      grow
      writes
      variant="outline"
      icon="picture-as-pdf"
      label={reversed ? t('checkout.reversedInvoice', { number: reversed }) : t(`reports.invoice.${kind}`)}
      busy={isPending}
      onPress={() => mutate(`${t(`reports.invoice.file.${kind}`, { number })}.pdf`)}
    />
  );
}

export function InvoiceButtons({ order }: { order: Order }): ReactNode {
  const { paidAt, refundedCents, reversedInvoices = [] } = order;
  if (!paidAt && reversedInvoices.length === 0) return null;
  return (
    <Row wrap align="stretch">
      {!!paidAt && <DocumentButton order={order} kind="invoice" />}
      {reversedInvoices.map((number) => (
        <DocumentButton key={number} order={order} kind="invoice" reversed={number} />
      ))}
      {(refundedCents > 0 || reversedInvoices.length > 0) && (
        <DocumentButton order={order} kind="credit-note" />
      )}
    </Row>
  );
}
