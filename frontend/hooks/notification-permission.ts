import { useQuery } from '@tanstack/react-query';

import { pushChannel } from '@/lib/push/chosen-channel';
import { readPermission, type Permission } from '@/lib/push/permission';
import { systemAlerts } from '@/lib/push/system-alerts';
import { queryClient } from '@/lib/query-cache';

const permissionKey = ['notification-permission'] as const;

/** Read again on every return to the app, which is how a change in the system's settings is noticed. */
export const usePermission = (): Permission | undefined =>
  useQuery({
    queryKey: permissionKey,
    queryFn: readPermission,
    networkMode: 'always',
    meta: { stored: false },
  }).data;

export async function askPermission(): Promise<void> {
  await pushChannel.register();
  await queryClient.invalidateQueries({ queryKey: permissionKey });
}

export const { openSettings: openSystemSettings } = systemAlerts;
