import { execFile, type ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { invalid } from '../../support/refusal';

const GIVE_UP_MS = 60_000;
const HEAP_MB = 100;
const MAX_TEXT_BYTES = 40 * 2 ** 20;

/** The worker's exit code for a file that is no table. */
export const UNREADABLE = 65;

/**
 * A table as UTF-8 text, or undefined if the file is none. The libraries work in one go and without a bound on memory,
 * so they get a process of their own with a small heap.
 */
export async function textFromWorker(file: Buffer): Promise<Buffer | undefined> {
  const worker = fileURLToPath(import.meta.resolve('#dist/table-worker.js'));
  const flags = [`--max-old-space-size=${HEAP_MB}`, '--max-semi-space-size=4'];
  const running = promisify(execFile)(process.execPath, [...flags, worker], {
    encoding: 'buffer',
    maxBuffer: MAX_TEXT_BYTES,
    timeout: GIVE_UP_MS,
  });
  // A worker that stops reading tells why by its exit.
  running.child.stdin?.on('error', () => undefined).end(file);
  try {
    return (await running).stdout;
  } catch (error) {
    const { code, signal } = error as ExecFileException;
    if (code === UNREADABLE) return undefined;
    throw signal || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER' ? invalid('sheet_too_large') : error;
  }
}
