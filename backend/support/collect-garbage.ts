import { Session } from 'node:inspector/promises';

import { MB } from './disk-space';

const WORTH_A_PAUSE_BYTES = 25 * MB;

function heldBytes(): number {
  const { heapTotal, external } = process.memoryUsage();
  return heapTotal + external;
}

/** At first, about what a server holds that has just started. */
let heldAfterLast = 100 * MB;

/**
 * V8 lets its heap grow to several times what is in use, so one large job would start on top of what the last one left.
 * The session is within this process, and opens no port.
 */
export async function collectGarbage(): Promise<void> {
  if (heldBytes() < heldAfterLast + WORTH_A_PAUSE_BYTES) return;
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.collectGarbage').finally(() => session.disconnect());
  heldAfterLast = heldBytes();
}
