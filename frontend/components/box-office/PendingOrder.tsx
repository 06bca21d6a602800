import { foldCode } from '@csm/contract/rules/folding';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Row } from '@/components/common';
import { Input } from '@/components/forms';
import { Loaded, Notice } from '@/components/shared';
import { CodeScanner } from '@/components/shared/CodeScanner';
import { useOrderByNumber } from '@/hooks/orders';
import { isWithheld } from '@/api/api-error';

import { TakePayment } from './TakePayment';
import type { Sold } from './use-sale';

interface PendingOrderProps {
  eventId: string;
  onPaid: (sold: Sold) => void;
}

function FoundOrder({ eventId, number, onPaid }: PendingOrderProps & { number: string }): ReactNode {
  const { t } = useTranslation();
  const query = useOrderByNumber(eventId, number);
  if (isWithheld(query.error)) return <Notice tone="danger" message={t('boxes.till.notFound', { number })} />;
  return <Loaded query={query}>{(order) => <TakePayment order={order} onPaid={onPaid} />}</Loaded>;
}

/** Finds an order by its number or its QR code, to take its payment. */
export function PendingOrder({ eventId, onPaid }: PendingOrderProps): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [number, setNumber] = useState('');
  const [scanning, setScanning] = useState(false);

  function find(text: string): void {
    const code = foldCode(text).slice(0, 40);
    setTyped(code);
    setNumber(code);
    setScanning(false);
  }

  function finish(sold: Sold): void {
    find('');
    onPaid(sold);
  }

  return (
    <>
      <Card>
        <Input
          kind="code"
          icon="tag"
          label={t('boxes.till.number')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => find(typed)}
        />
        <Row wrap align="stretch">
          <Button
            small
            grow
            variant="outline"
            icon={scanning ? 'close' : 'qr-code-scanner'}
            label={t(scanning ? 'boxes.till.stopScan' : 'boxes.till.scan')}
            onPress={() => setScanning(!scanning)}
          />
          <Button
            small
            grow
            variant="outline"
            icon="search"
            label={t('boxes.till.find')}
            disabled={!typed.trim()}
            onPress={() => find(typed)}
          />
        </Row>
        {scanning && <CodeScanner onCode={find} />}
      </Card>
      {number !== '' && <FoundOrder key={number} eventId={eventId} number={number} onPaid={finish} />}
    </>
  );
}
