import { availableParallelism } from 'node:os';

export const cores = availableParallelism();
export const half = Math.ceil(cores / 2);

/** Playwright's workers. Each runs a server and a browser, and waits for them about as long as it computes. */
export const browsers = Math.min(8, Math.max(2, Math.floor(cores * 0.75)));
