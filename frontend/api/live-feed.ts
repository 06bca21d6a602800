import { addressOf } from '@csm/contract/endpoints/address';
import type { RequestOf } from '@csm/contract/endpoints/types';
import type { BoxesSnapshot } from '@csm/contract/schemas/boxes';
import type { Notification } from '@csm/contract/schemas/notifications';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { create } from 'zustand';

import { apiAddress } from './api-address';
import { bearerToken } from './http';
import { readEventStream } from './event-stream';
import { watchFeedLeader } from '@/platform/feed-leader';

/** The app's one connection to `GET /live`. It is open while the inbox is followed or a gala is watched. */

interface InboxFollower {
  /** Fetches what was missed and answers the cursor. Each try starts with it, so it is also the polling. */
  catchUp: () => Promise<number>;
  listener: (notification: Notification) => void;
}

interface GalaWatcher {
  eventId: string;
  listener: (snapshot: BoxesSnapshot) => void;
  refused?: boolean;
}

const longestPauseMs = 10_000;
/** A little over the server's heartbeat. */
const freshMs = 12_000;

/** `open` holds only while bytes arrive. `inboxChanges` rises when what is read and unread may have changed. */
export const useLiveFeed = create(() => ({ open: false, inboxChanges: 0 }));

let follower: InboxFollower | undefined;
let watchers: GalaWatcher[] = [];
let connection: AbortController | undefined;
let lastBytesAt = 0;
let isLeader: (() => boolean) | undefined;

const noteInboxChange = (): void =>
  useLiveFeed.setState(({ inboxChanges }) => ({ inboxChanges: inboxChanges + 1 }));

const feedUrl = (query: RequestOf<'GET /live'>['query']): string =>
  axios.getUri({ ...addressOf('GET /live'), baseURL: apiAddress, params: query });

async function connect(signal: AbortSignal): Promise<void> {
  const inbox = follower;
  const cursor = await inbox?.catchUp();
  const token = await bearerToken();
  if (signal.aborted || !token) return;
  if (inbox) noteInboxChange();

  const eventId = watchers.findLast((watcher) => !watcher.refused)?.eventId;
  const ofGala = watchers.filter((watcher) => watcher.eventId === eventId);
  const refusal = await readEventStream(feedUrl({ gala: eventId }), {
    headers: {
      Authorization: `Bearer ${token}`,
      ...(cursor !== undefined && { 'Last-Event-ID': String(cursor) }),
    },
    signal,
    onBytes() {
      lastBytesAt = Date.now();
      useLiveFeed.setState({ open: true });
    },
    onEvent({ event, data }) {
      if (event === 'notification') inbox?.listener(JSON.parse(data) as Notification);
      if (event === 'read') noteInboxChange();
      if (event === 'boxes') ofGala.forEach((watcher) => watcher.listener(JSON.parse(data) as BoxesSnapshot));
    },
  });
  if (refusal === 401) await bearerToken(token);
  // Someone else's gala must not cost this account its notifications.
  if (refusal === 403 || refusal === 404 || refusal === 422)
    ofGala.forEach((watcher) => (watcher.refused = true));
}

async function keepConnected(signal: AbortSignal, failures = 0): Promise<void> {
  const began = Date.now();
  await connect(signal).catch(() => undefined);
  if (signal.aborted) return;
  const lasted = useLiveFeed.getState().open && Date.now() - began > longestPauseMs;
  const failed = lasted ? 0 : failures + 1;
  useLiveFeed.setState({ open: false });
  // Spread out, so that a restarted server does not meet every device at once.
  const pause = Math.min(longestPauseMs, 500 * 2 ** failed) * (0.5 + Math.random() / 2);
  const retry = setTimeout(() => void keepConnected(signal, failed), pause);
  signal.onabort = () => clearTimeout(retry);
}

function startWatching(): () => boolean {
  onlineManager.subscribe(reconnect);
  // A connection that slept may be dead without having said so.
  focusManager.subscribe((focused) => {
    if (focused && (!useLiveFeed.getState().open || Date.now() - lastBytesAt > freshMs)) reconnect();
  });
  return watchFeedLeader(() => isLeader?.() !== (connection !== undefined) && reconnect());
}

function reconnect(): void {
  isLeader ??= startWatching();
  connection?.abort();
  useLiveFeed.setState({ open: false });
  const next = (follower || watchers.length > 0) && isLeader() ? new AbortController() : undefined;
  connection = next;
  // One screen's leaving and the next one's arrival make one new connection.
  queueMicrotask(() => next?.signal.aborted === false && void keepConnected(next.signal));
}

export function followInbox(inbox: InboxFollower): () => void {
  follower = inbox;
  reconnect();
  return () => {
    if (follower !== inbox) return;
    follower = undefined;
    reconnect();
  };
}

/** Hears a gala's ticket boxes on connecting and after each change. The stream carries the gala watched last. */
export function watchGala(eventId: string, listener: GalaWatcher['listener']): () => void {
  const watcher = { eventId, listener };
  watchers = [...watchers, watcher];
  reconnect();
  return () => {
    watchers = watchers.filter((other) => other !== watcher);
    reconnect();
  };
}
