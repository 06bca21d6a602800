import type { Subject } from '@csm/contract/schemas/codes';
import type { Notification } from '@csm/contract/schemas/notifications';

/** A scripted message has no `seq`, because it has no place in the inbox. */
export type PushMessage = Pick<Notification, 'subject' | 'title' | 'body' | 'link' | 'tag'> &
  Partial<Pick<Notification, 'seq' | 'readAt'>>;

export interface PushChannel {
  /** Asks to show system notifications. Answers this installation's token, or null without permission. */
  register(): Promise<string | null>;
  /** Hears each message once and in order, until the function that it answers is called. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** A switch that is `undefined` stays as it is, since an unsubscribe link or another device may have moved it. */
  setPrefs(subject: Subject, push: boolean | undefined, email: boolean | undefined): Promise<void>;
}

/** An `onMessage` whose source runs while anyone listens. */
export function sharedSource(
  start: (emit: (message: PushMessage) => void) => () => void,
): PushChannel['onMessage'] {
  const handlers = new Set<(message: PushMessage) => void>();
  let stop: (() => void) | undefined;
  return (handler) => {
    handlers.add(handler);
    stop ??= start((message) => handlers.forEach((listener) => listener(message)));
    return () => {
      handlers.delete(handler);
      if (handlers.size > 0) return;
      stop?.();
      stop = undefined;
    };
  };
}
