import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeLook } from '@/components/common';
import { Notice } from '@/components/shared';
import { useOrders } from '@/hooks/orders';

export const mailRefusedLook: BadgeLook = { tone: 'warning', icon: 'unsubscribe' };

export function MailRefusedBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge {...mailRefusedLook} label={t('orders.mailRefused.title')} />;
}

/** Goes above the order's actions, which put it right. */
export function MailRefusedNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      {...mailRefusedLook}
      title={t('orders.mailRefused.title')}
      message={t('orders.mailRefused.open')}
    />
  );
}

interface FilterProps {
  eventId: string | undefined;
  value: boolean;
  onChange: (only: boolean) => void;
}

/** Leads to the few among thousands of orders, and shows nothing while there are none. */
export function MailRefusedFilter({ eventId, value, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const { items } = useOrders({ eventId, mail: 'refused' });
  if (!value && items.length === 0) return null;
  return (
    <Notice
      {...mailRefusedLook}
      message={t(value ? 'orders.mailRefused.only' : 'orders.mailRefused.some')}
      action={{
        label: t(value ? 'orders.mailRefused.showAll' : 'orders.mailRefused.show'),
        onPress: () => onChange(!value),
      }}
    />
  );
}
