import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { dismissEndNotice, useEndNotice } from '@/session';

import { WarningStrip } from './WarningStrip';

/** Says why this device was signed out, when nobody asked for it here. */
export function SignedOutBanner(): ReactNode {
  const { t } = useTranslation();
  const reason = useEndNotice();
  if (!reason) return null;
  return (
    <WarningStrip
      announced
      message={t(`account.signedOut.${reason}`)}
      closeLabel={t('common.dismiss')}
      onClose={dismissEndNotice}
    />
  );
}
