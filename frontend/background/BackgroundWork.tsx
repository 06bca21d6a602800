import { useEffect } from 'react';

import { useAlerts } from './alerts';
import { useAccountUpkeep } from '@/hooks/session';
import { crashReports } from '@/platform/crash-reports';
import { useAccount } from '@/store/session';

/** Work that goes on whichever screen is open. */
export function BackgroundWork(): null {
  const accountId = useAccount()?.id;
  useEffect(() => crashReports.identify(accountId), [accountId]);
  useAccountUpkeep();
  useAlerts();
  return null;
}
