import type { TillSnapshot } from '@csm/contract/schemas/boxes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EvenColumns } from '@/components/boxes/EvenColumns';
import { Button, Card } from '@/components/common';
import { Form, TextField } from '@/components/forms';

import { TypeTile } from './TypeTile';
import type { Sale } from './use-sale';

export function SaleChoices({ snapshot, sale }: { snapshot: TillSnapshot; sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const [named, setNamed] = useState(false);
  const { control } = sale.form;
  return (
    <>
      <EvenColumns minWidth={280}>
        {snapshot.boxes.map((box) => (
          <TypeTile
            key={box.ticketTypeId}
            box={box}
            currency={snapshot.currency}
            qty={sale.basket.qtyOf(box.ticketTypeId)}
            onChange={(qty) => sale.basket.setQty(box.ticketTypeId, qty)}
          />
        ))}
      </EvenColumns>
      {named ? (
        <Card title={t('boxes.till.buyer')} icon="person-outline">
          <Form form={sale.form}>
            <TextField
              control={control}
              name="buyerName"
              autoComplete="off"
              autoCapitalize="words"
              label={t('checkout.name')}
            />
            <TextField
              control={control}
              name="buyerEmail"
              kind="email"
              autoComplete="off"
              label={t('checkout.email')}
              hint={t('boxes.till.emailHint')}
            />
            <TextField control={control} name="fighterLinkCode" kind="code" label={t('checkout.code')} />
          </Form>
        </Card>
      ) : (
        <Button
          small
          variant="quiet"
          icon="person-add-alt"
          label={t('boxes.till.addBuyer')}
          onPress={() => setNamed(true)}
        />
      )}
    </>
  );
}
