import type { BlockReason, ExpiryState, MedicalStatus } from '@csm/contract/schemas/codes';
import type { Ban } from '@csm/contract/schemas/fighters';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeLook } from '@/components/common';
import { Notice } from '@/components/shared';
import { useFormat } from '@/i18n/use-format';

export const standingLooks: Record<ExpiryState | MedicalStatus, BadgeLook> = {
  valid: { tone: 'accent', icon: 'check-circle' },
  expiring: { tone: 'warning', icon: 'schedule' },
  expired: { tone: 'danger', icon: 'error-outline' },
  missing: { tone: 'danger', icon: 'help-outline' },
};

/** The state of a licence or a certification. */
export function ExpiryBadge({ state }: { state: ExpiryState }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...standingLooks[state]} label={t(`codes.expiry.${state}`)} />;
}

export function BlockBadge({ reason }: { reason: BlockReason }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="danger" icon="block" label={t(`codes.blockReason.${reason}`)} />;
}

export function BanNotice({ ban }: { ban: Ban }): ReactNode {
  const { t } = useTranslation();
  const { day } = useFormat();
  const from = day(ban.from);
  const period = ban.to
    ? t('fighter.ban.period', { from, to: day(ban.to) })
    : t('fighter.ban.endless', { from });
  return (
    <Notice
      tone={ban.active ? 'danger' : 'warning'}
      icon="block"
      title={t(ban.active ? 'fighter.ban.active' : 'fighter.ban.coming')}
      message={[period, ban.reason].filter(Boolean).join('\n')}
    />
  );
}
