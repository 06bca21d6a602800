import type { Order } from '@csm/contract/schemas/orders';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/common';
import { type OrderDocument, useOrderDocument } from '@/hooks/documents';

import { BillingSheet } from './BillingSheet';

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

function BillingButton({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        grow
        variant="quiet"
        icon="business"
        label={t('reports.billing.title')}
        onPress={() => setOpen(true)}
      />
      {open && <BillingSheet orderId={orderId} onClose={() => setOpen(false)} />}
    </>
  );
}

export function InvoiceButtons({ order }: { order: Order }): ReactNode {
  const { paidAt, refundedCents, reversedInvoices = [] } = order;
  const billable = order.totalCents > 0 && (!!paidAt || order.status === 'pending');
  if (!billable && !paidAt && reversedInvoices.length === 0) return null;
  return (
    <Row wrap align="stretch">
      {billable && <BillingButton orderId={order.id} />}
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
