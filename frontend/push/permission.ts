import { storage } from '@/platform/storage';
import { newUuid } from '@/platform/uuid';
import { systemAlerts } from './system-alerts';

/** `unavailable`: this browser has no system notifications, so alerts show only inside the app. */
export type Permission = 'granted' | 'undecided' | 'denied' | 'unavailable';

const tokenKey = 'push-token';

/** Android reports a first refusal just as it does a question that was never put, so it is told if one was. */
export const readPermission = async (): Promise<Permission> =>
  systemAlerts.permission((await storage.getItem(tokenKey)) !== null);

/** No vendor hands out a token, so the installation makes its own. */
export async function registerDevice(): Promise<string | null> {
  // First, because a browser asks only while it is still handling the press.
  const granted = await systemAlerts.ask();
  const token = (await storage.getItem(tokenKey)) ?? newUuid();
  await storage.setItem(tokenKey, token);
  return granted ? token : null;
}
