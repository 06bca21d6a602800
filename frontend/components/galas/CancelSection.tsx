import type { Gala } from '@csm/contract/schemas/galas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/api/api-error';
import { Button, Card, Row, Text } from '@/components/common';
import { confirm } from '@/components/shared';
import { useCancelGala } from '@/hooks/galas';
import { useMay } from '@/store/workplace';

export function CancelSection({
  gala,
  onRefused,
}: {
  gala: Gala;
  onRefused: (error: ApiError) => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const cancel = useCancelGala();
  if (!useMay('galas.cancel')) return null;

  async function ask(): Promise<void> {
    const sure = await confirm({
      danger: true,
      icon: 'event-busy',
      title: t('galas.cancel.question', { name: gala.name }),
      message: t('galas.cancel.effect'),
      confirmLabel: t('galas.cancel.action'),
      cancelLabel: t('galas.cancel.keep'),
    });
    if (sure) cancel.mutate(gala, { onError: onRefused });
  }

  return (
    <Card icon="event-busy" tone="danger" title={t('galas.cancel.title')}>
      <Text variant="small" tone="muted">
        {t('galas.cancel.effect')}
      </Text>
      <Row>
        <Button
          small
          writes
          variant="danger"
          label={t('galas.cancel.action')}
          busy={cancel.isPending}
          onPress={ask}
        />
      </Row>
    </Card>
  );
}
