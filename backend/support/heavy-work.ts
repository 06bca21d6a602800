import { boundedQueue } from './bounded-queue';
import { collectGarbage } from './collect-garbage';
import { MB } from './disk-space';

/** The most memory that one job may need. Whatever would need more is refused before it gets here. */
export const LARGE_JOB_BYTES = 190 * MB;
export const SMALL_JOB_BYTES = 35 * MB;

// Two lanes, so that a logo or an invoice never waits for a long import.
const large = boundedQueue({ atOnce: 1, waiting: 100 });
const small = boundedQueue({ atOnce: 2, perOwner: 1, waiting: 100 });

/** Runs work on a file in its owner's turn, which bounds the memory of all such work. Never nest two. */
export const heavyWork = <Result>(
  owner: string,
  memoryBytes: number,
  work: () => Promise<Result>,
): Promise<Result> =>
  memoryBytes > SMALL_JOB_BYTES ? large([owner], () => collectGarbage().then(work)) : small([owner], work);
