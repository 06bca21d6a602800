import { inFours } from '@csm/contract/rules/grouping';
import type { Payee } from '@csm/contract/schemas/orders';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QrCode, Text } from '@/components/common';
import { Fact, Sheet } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

interface PayeeProps {
  payee: Payee;
  currency: string;
  /** It gets only a part of the order's debt. */
  shared: boolean;
}

/** An account to pay back to. Its code shows alone, so that a banking app cannot scan a neighbour's. */
export function PayeeFacts({
  payee: { name, iban, amountCents, epcQr },
  currency,
  shared,
}: PayeeProps): ReactNode {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [showsCode, setShowsCode] = useState(false);
  const amount = <Fact label={t('checkout.pay.amount')} value={money(amountCents, currency)} />;
  const account = (
    <>
      {!!name && <Fact copy label={t('orders.owed.holder')} value={name} />}
      <Fact copy={iban} label="IBAN" value={inFours(iban)} />
    </>
  );
  const label = t('orders.owed.showCode');
  return (
    <>
      {account}
      {shared && amount}
      {!!epcQr && (
        <Button
          small
          variant="outline"
          icon="qr-code-scanner"
          label={label}
          aria-label={`${label}: ${name}`}
          onPress={() => setShowsCode(true)}
        />
      )}
      {showsCode && !!epcQr && (
        <Sheet title={t('orders.owed.codeTitle')} onClose={() => setShowsCode(false)}>
          <Text tone="muted">{t('orders.owed.codeHint')}</Text>
          <QrCode value={epcQr} size={200} label={t('checkout.pay.scanQr')} />
          {account}
          {amount}
        </Sheet>
      )}
    </>
  );
}
