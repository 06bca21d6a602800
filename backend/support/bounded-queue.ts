import pLimit from 'p-limit';

import { throttled } from './refusal';

const RETRY_SECONDS = 5;

type Queue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs costly work a few at a time, and refuses more once the line is so long that it would time out anyway. */
export function boundedQueue({ atOnce, waiting }: { atOnce: number; waiting: number }): Queue {
  const limit = pLimit(atOnce);
  return (work) => (limit.pendingCount < waiting ? limit(work) : Promise.reject(throttled(RETRY_SECONDS)));
}
