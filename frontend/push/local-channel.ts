import { defaultPref } from '@csm/contract/rules/notification-defaults';
import { links } from '@csm/contract/rules/links';
import { subjects, type Subject } from '@csm/contract/schemas/codes';
import type { NotificationPref } from '@csm/contract/schemas/notifications';

import { i18n } from '@/i18n/i18n';
import { registerDevice } from './permission';
import { sharedSource, type PushChannel } from './push-channel';

export const scriptPauseMs = 20_000;

interface LocalChannel extends PushChannel {
  prefs(): NotificationPref[];
}

/** The stand-in that needs no server: the seven subjects in turn on a timer, and switches in memory. */
export function createLocalChannel(): LocalChannel {
  const chosen = new Map<Subject, NotificationPref>();
  const prefFor = (subject: Subject): NotificationPref => chosen.get(subject) ?? defaultPref(subject);
  const prefs = (): NotificationPref[] => subjects.map(prefFor);
  return {
    prefs,
    register: registerDevice,
    async setPrefs(subject, push, email) {
      const before = prefFor(subject);
      chosen.set(subject, { subject, push: push ?? before.push, email: email ?? before.email });
    },
    onMessage: sharedSource((emit) => {
      let turn = 0;
      const timer = setInterval(() => {
        const pref = prefs()[turn++ % subjects.length];
        if (!pref?.push) return;
        const { subject } = pref;
        emit({
          subject,
          title: i18n.t(`codes.subject.${subject}`),
          body: i18n.t('inbox.scripted', { when: i18n.t(`inbox.when.${subject}`) }),
          link: links.notificationSettings(),
        });
      }, scriptPauseMs);
      return () => clearInterval(timer);
    }),
  };
}
