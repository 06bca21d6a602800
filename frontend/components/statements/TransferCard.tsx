import { inFours } from '@csm/contract/rules/grouping';
import type { BankCredit, Transfer } from '@csm/contract/schemas/statements';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ButtonProps, Panel, Text } from '@/components/common';
import { ListRow, RecordCard } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

/** Another credit, within a card. */
export function TransferRow({ transfer, trailing }: { transfer: Transfer; trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { day, money } = useFormat();
  const { payerName, amountCents, currency, bookedOn, description } = transfer;
  return (
    <ListRow
      title={`${payerName || t('statements.unknownPayer')} · ${money(amountCents, currency)}`}
      subtitle={[bookedOn && day(bookedOn), description].filter(Boolean).join(' · ')}
      trailing={trailing}
    />
  );
}

interface TransferCardProps {
  credit: BankCredit;
  actions: (ButtonProps | false)[];
  children: ReactNode;
}

/** What the bank says of a credit, and the orders that it has paid. */
export function TransferCard({ credit, actions, children }: TransferCardProps): ReactNode {
  const { t } = useTranslation();
  const { day, money } = useFormat();
  const navigation = useNavigation();
  const amount = money(credit.debit ? -credit.amountCents : credit.amountCents, credit.currency);
  const payer = credit.payerName || t('statements.unknownPayer');
  return (
    <RecordCard
      role="group"
      aria-label={`${payer}, ${amount}`}
      icon="account-balance"
      tone={credit.debit ? 'danger' : credit.state === 'open' ? 'warning' : 'neutral'}
      title={payer}
      subtitle={[credit.bookedOn && day(credit.bookedOn), inFours(credit.payerIban)]
        .filter(Boolean)
        .join(' · ')}
      trailing={<Text variant="section">{amount}</Text>}
      actions={actions}
    >
      {credit.description !== '' && (
        <Panel>
          <Text selectable variant="small">
            {credit.description}
          </Text>
        </Panel>
      )}
      {credit.payments.map(({ orderId, number, amountCents }, place) => (
        <ListRow
          key={place}
          title={t('statements.paidOn', { amount: money(amountCents, credit.currency), number })}
          onPress={() => navigation.navigate('OrderDetail', { orderId })}
        />
      ))}
      {children}
    </RecordCard>
  );
}
