import { subjects } from '@csm/contract/schemas/codes';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { withAlertLog } from './alert-log';
import type { Permission } from './permission';
import type { PushMessage } from './push-channel';

export type Tap = Pick<PushMessage, 'link' | 'seq' | 'tag'>;

/** The notifications of the phone or the browser. */
export interface SystemAlerts {
  permission(askedBefore: boolean): Promise<Permission>;
  ask(): Promise<boolean>;
  /** Absent in a browser, where a page cannot open them. */
  openSettings?: () => Promise<void>;
  /** Waits a moment for the messages that come with this one. */
  gather(): Promise<void>;
  /** With `at`, for that moment and under the message's tag. */
  show(message: PushMessage, at?: Date): Promise<void>;
  setBadge(unread: number): Promise<unknown>;
  /** Also hears the tap that started the app. */
  onTap(handler: (tap: Tap) => void): () => void;
  /** Takes away what is shown and what is scheduled. */
  clear(): Promise<unknown>;
}

// Only a scheduled reminder reaches the system while the app is open, and it then takes the toast's place.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let channelsLanguage: string | undefined;

/** A channel per subject, so that Android's own settings can silence one. */
async function nameChannels(): Promise<void> {
  const { language } = i18n;
  if (Platform.OS !== 'android' || channelsLanguage === language) return;
  for (const subject of subjects) {
    await Notifications.setNotificationChannelAsync(subject, {
      name: i18n.t(`codes.subject.${subject}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  channelsLanguage = language;
}

export const systemAlerts: SystemAlerts = {
  async permission(askedBefore) {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? 'granted' : canAskAgain && !askedBefore ? 'undecided' : 'denied';
  },

  async ask() {
    // Android puts the question only to an app that has a channel.
    await nameChannels();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  openSettings: () => Linking.openSettings(),

  // Android stops timers in the background.
  gather: () =>
    AppState.currentState === 'active'
      ? new Promise((resolve) => setTimeout(resolve, 200))
      : Promise.resolve(),

  async show({ subject: channelId, title, body, link, seq, tag }, at) {
    await nameChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: tag,
      content: { title, body, sound: true, data: { link, seq, tag } satisfies Tap },
      trigger: at
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId }
        : Platform.OS === 'android'
          ? { channelId }
          : null,
    });
  },

  setBadge: (unread) => Notifications.setBadgeCountAsync(unread),

  onTap(handler) {
    // The system can report one tap as the last response, to the listener, and again at the next start.
    async function follow({
      notification: { request, date },
    }: Notifications.NotificationResponse): Promise<void> {
      Notifications.clearLastNotificationResponse();
      const tap = `${request.identifier} ${date}`;
      const isNew = await withAlertLog((log) => {
        const previous = log.lastTap;
        log.lastTap = tap;
        return previous !== tap;
      });
      if (isNew) handler(request.content.data as Tap);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(
      (response) => void follow(response),
    );
    const launcher = Notifications.getLastNotificationResponse();
    if (launcher) void follow(launcher);
    return () => subscription.remove();
  },

  clear: () =>
    Promise.all([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
      Notifications.setBadgeCountAsync(0),
    ]),
};
