import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import type { BoxesSnapshot } from '@csm/contract/schemas/boxes';

import type { Context } from '../../context';
import { repeat, type Stop } from '../../support/repeat';
import { figuresChanged } from '../galas/stock';
import { readBoxes } from './read-boxes';

const TICK_MS = 100;
const RETRY_MS = 1000;
/** Today's sales, the last hour and the gala's phase also change by the clock alone. */
const CLOCK_CHECK_MS = 10_000;

/** Gets a whole server-sent event, the same buffer as every other listener. It must not wait or queue. */
type Listener = (frame: Buffer) => void;

interface Watched {
  /** With the version that each was last sent. */
  listeners: Map<Listener, number>;
  latest?: BoxesSnapshot;
  dirty: boolean;
  ticking?: Promise<void>;
}

interface BoxFeed {
  /** Sends the gala's snapshot now and after each change, until `until` aborts. */
  watch(eventId: string, listener: Listener, until: AbortSignal): void;
  stop: Stop;
}

const agedSince = (before: BoxesSnapshot | undefined, now: BoxesSnapshot): boolean =>
  before?.version === now.version && !isDeepStrictEqual(before, { ...now, readAt: before.readAt });

/** However many changes and listeners a gala has, a tick costs one read and one serialisation. */
export function startBoxFeed(ctx: Context): BoxFeed {
  const galas = new Map<string, Watched>();

  async function publish(eventId: string, watched: Watched): Promise<void> {
    let snapshot = await readBoxes(ctx, eventId);
    if (agedSince(watched.latest, snapshot)) {
      await figuresChanged(ctx, [eventId]);
      snapshot = await readBoxes(ctx, eventId);
    }
    watched.latest = snapshot;
    const frame = Buffer.from(`event: boxes\ndata: ${JSON.stringify(snapshot)}\n\n`);
    for (const [listener, version] of watched.listeners) {
      if (version >= snapshot.version) continue;
      watched.listeners.set(listener, snapshot.version);
      listener(frame);
    }
  }

  async function tickWhileDirty(eventId: string, watched: Watched): Promise<void> {
    do {
      watched.dirty = false;
      const tick = sleep(TICK_MS);
      await publish(eventId, watched).catch((err: unknown) => {
        ctx.log.warn({ err }, 'ticket boxes could not be read');
        watched.dirty = true;
        return sleep(RETRY_MS);
      });
      await tick;
    } while (watched.dirty && watched.listeners.size > 0);
    watched.ticking = undefined;
  }

  function markDirty(eventIds: Iterable<string>): void {
    for (const eventId of eventIds) {
      const watched = galas.get(eventId);
      if (!watched) continue;
      watched.dirty = true;
      watched.ticking ??= tickWhileDirty(eventId, watched);
    }
  }

  const markAllDirty = (): void => markDirty(galas.keys());
  ctx.signals.on('figures', markDirty).on('resumed', markAllDirty);
  const stopClock = repeat(ctx.log, CLOCK_CHECK_MS, async () => markAllDirty());

  return {
    watch(eventId, listener, until) {
      if (until.aborted) return;
      const watched: Watched = galas.get(eventId) ?? { listeners: new Map(), dirty: false };
      galas.set(eventId, watched);
      watched.listeners.set(listener, 0);
      until.addEventListener('abort', () => {
        watched.listeners.delete(listener);
        if (watched.listeners.size === 0) galas.delete(eventId);
      });
      markDirty([eventId]);
    },
    async stop() {
      ctx.signals.off('figures', markDirty).off('resumed', markAllDirty);
      await stopClock();
    },
  };
}
