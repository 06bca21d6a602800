import { useEffect } from 'react';

import { useAlerts } from './alerts';
import { useAccountSync } from '@/hooks/accounts';
import { useWalletSync } from '@/hooks/own-orders';
import { useWorkplaceSync } from '@/hooks/workplaces';
import { crashReports } from '@/platform/crash-reports';
import { useAccount } from '@/session';

/** Work that goes on whichever screen is open. */
export function BackgroundWork(): null {
  const accountId = useAccount()?.id;
  useEffect(() => crashReports.identify(accountId), [accountId]);
  useAccountSync();
  useWorkplaceSync();
  useWalletSync();
  useAlerts();
  return null;
}
