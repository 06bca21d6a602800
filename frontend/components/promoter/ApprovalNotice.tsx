import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared';
import type { Promoter } from '@/hooks/promoter';
import { useAccount } from '@/session';

/** The next thing that stands between a promoter and publishing, if anything does. */
export function ApprovalNotice({ promoter }: { promoter: Promoter }): ReactNode {
  const { t } = useTranslation();
  const verified = useAccount()?.emailVerified;
  if (!promoter.iban) return <Notice icon="account-balance" message={t('promoter.approval.needsIban')} />;
  if (typeof promoter.refusalReason === 'string') {
    const message = [promoter.refusalReason, t('promoter.approval.applyAgain')].filter(Boolean).join('\n\n');
    return <Notice tone="danger" title={t('promoter.approval.refused')} message={message} />;
  }
  if (!verified) return <Notice icon="mail-outline" message={t('promoter.approval.needsVerifying')} />;
  return (
    !promoter.approved && <Notice tone="warning" icon="schedule" message={t('promoter.approval.waiting')} />
  );
}
