import { useQuery } from '@tanstack/react-query';

import { pushChannel } from '@/push/chosen-channel';
import { readPermission, type Permission } from '@/push/permission';
import { systemAlerts } from '@/push/system-alerts';
import { queryClient } from '@/api/query-cache';

const permissionKey = ['notification-permission'] as const;

/** Read again on every return to the app, which is how a change in the system's settings is noticed. */
export const usePermission = (): Permission | undefined =>
  useQuery({
    queryKey: permissionKey,
    queryFn: readPermission,
    networkMode: 'always',
  }).data;

export async function askPermission(): Promise<void> {
  await pushChannel.register();
  await queryClient.invalidateQueries({ queryKey: permissionKey });
}

export const { openSettings: openSystemSettings } = systemAlerts;
