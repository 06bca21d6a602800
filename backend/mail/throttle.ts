import { mailLanes, type MailLane } from '../database/job-queue';
import type { Mail } from './layout';
import { MAX_CONNECTIONS, type Mailer } from './smtp';
import { classifyFailure } from './smtp-failure';

/** Each lane's part of the connections, and its pause in relation to the others', so that account mail resumes first. */
const LANES: Record<MailLane, { share: number; pause: number; longestPauseMs: number }> = {
  account: { share: 1 / 4, pause: 1, longestPauseMs: 2000 },
  tickets: { share: 1 / 2, pause: 2, longestPauseMs: 20_000 },
  bulk: { share: 1 / 4, pause: 3, longestPauseMs: 30_000 },
};

const FIRST_PAUSE_MS = 250;
/** After so long without a complaint, twice as many connections are tried. */
const CALM_MS = 60_000;
/** A mail that has held a connection for so long gives it up to a lane that can get none. */
const HANGING_MS = 5000;
/** A server that took a mail this recently is up, so a connection that it drops is one too many. */
const ALIVE_MS = 1000;

export type Outcome = { is: 'sent' } | { is: 'refused' | 'throttled' | 'failed'; err: unknown };

export interface ThrottledMailer {
  /** How many mails the lane may have on their way: none during a pause, and otherwise at least one. */
  concurrency(lane: MailLane): number;
  send(lane: MailLane, mail: Mail): Promise<Outcome>;
}

interface Sending {
  lane: MailLane;
  startedAt: number;
  abort: AbortController;
}

/**
 * Shares the mail server's connections among the lanes. When the server complains of a limit, all lanes pause and go on
 * with half as many. Each process finds the limit for itself.
 */
export function throttled(send: Mailer['send']): ThrottledMailer {
  /** Oldest first. */
  const sending = new Set<Sending>();
  let connections = MAX_CONNECTIONS;
  let pauseMs = 0;
  let complainedAt = -Infinity;
  let changedAt = -Infinity;
  let acceptedAt = -Infinity;
  let acceptedSinceComplaint = true;

  const sendingIn = (lane: MailLane): number => [...sending].filter((each) => each.lane === lane).length;

  function slowDown({ startedAt }: Sending): void {
    // Mails that were on their way together make one complaint.
    if (startedAt < complainedAt) return;
    complainedAt = changedAt = performance.now();
    connections = Math.max(mailLanes.length, connections / 2);
    pauseMs = acceptedSinceComplaint ? FIRST_PAUSE_MS : Math.min(2 * pauseMs, CALM_MS);
    acceptedSinceComplaint = false;
  }

  function speedUp(): void {
    acceptedAt = performance.now();
    acceptedSinceComplaint = true;
    pauseMs = FIRST_PAUSE_MS;
    if (acceptedAt < changedAt + CALM_MS) return;
    connections = Math.min(MAX_CONNECTIONS, 2 * connections);
    changedAt = acceptedAt;
  }

  /** Before the server's limit was known, another lane may have taken all that it gives. */
  function makeRoomFor(lane: MailLane): void {
    if (sendingIn(lane) > 0) return;
    [...sending]
      .find((each) => sendingIn(each.lane) > 1 && each.startedAt < performance.now() - HANGING_MS)
      ?.abort.abort();
  }

  function outcomeOf(mail: Sending, err: unknown): Outcome {
    if (mail.abort.signal.aborted) return { is: 'throttled', err };
    const failure = classifyFailure(err);
    if (failure === 'refused') return { is: 'refused', err };
    const serverIsUp = acceptedAt > mail.startedAt - ALIVE_MS;
    if (failure === 'other' || (failure === 'dropped' && !serverIsUp)) return { is: 'failed', err };
    slowDown(mail);
    makeRoomFor(mail.lane);
    return { is: 'throttled', err };
  }

  return {
    concurrency(lane) {
      const { share, pause, longestPauseMs } = LANES[lane];
      if (performance.now() < complainedAt + Math.min(pause * pauseMs, longestPauseMs)) return 0;
      return Math.max(1, Math.floor(share * connections));
    },
    async send(lane, mail) {
      const entry = { lane, startedAt: performance.now(), abort: new AbortController() };
      sending.add(entry);
      try {
        await send(mail, entry.abort.signal).finally(() => sending.delete(entry));
        speedUp();
        return { is: 'sent' };
      } catch (err) {
        return outcomeOf(entry, err);
      }
    },
  };
}
