import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common';
import { Empty, Page, type EmptyProps } from '@/components/shared';
import { useFailureText } from '@/components/shared/use-failure-text';
import { useConfirmOrder } from '@/hooks/own-orders';
import type { ScreenProps } from '@/routing/types';

/** Refusals that another try cannot change. */
const FINAL = ['not_found', 'bad_order_link', 'confirm_too_late', 'gala_cancelled'];

/** Where the mailed link leads. It takes the seats and moves on to the order. */
export function ConfirmOrder({ route, navigation }: ScreenProps<'ConfirmOrder'>): ReactNode {
  const { t } = useTranslation();
  const { orderId, secret: token } = route.params;
  const { mutateAsync, error } = useConfirmOrder(orderId);
  const failure = useFailureText(error);

  const confirm = useCallback(() => {
    if (!token) return;
    // The page itself shows a failure.
    mutateAsync(token, { onSuccess: () => navigation.replace('Order', { orderId }) }).catch(() => undefined);
  }, [mutateAsync, navigation, orderId, token]);
  useEffect(confirm, [confirm]);

  function outcome(): EmptyProps {
    if (token && !error) return { icon: 'hourglass-top', tone: 'neutral', title: t('checkout.confirm.busy') };
    // Without the server's refusal, the order may well have been confirmed.
    const refused = !!error && error.status >= 400 && error.status < 500;
    return {
      icon: 'link-off',
      tone: 'warning',
      title: t(refused ? 'checkout.confirm.failed' : 'checkout.confirm.unknown'),
      message: failure ?? t('common.shell.checkLink'),
      action:
        error && !FINAL.includes(error.code)
          ? { label: t('common.retry'), onPress: confirm }
          : { label: t('checkout.mine.browse'), onPress: () => navigation.navigate('Events') },
    };
  }

  return (
    <Page width="narrow" title={t('checkout.yourOrder')}>
      <Card aria-live="polite">
        <Empty {...outcome()} />
      </Card>
    </Page>
  );
}
