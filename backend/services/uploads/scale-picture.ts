import { execFile, type ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const GIVE_UP_MS = 60_000;

/** The worker's exit code for a picture that it cannot decode. */
export const UNREADABLE = 65;

export interface Scaling {
  path: string;
  side: number;
  fit: 'cover' | 'inside';
  format: 'jpeg' | 'png';
}

/**
 * The picture upright and re-encoded, or undefined if it cannot be decoded in time. Each gets a process of its own:
 * glibc keeps what libvips frees, some 300 MB after a few large pictures, and Node's threads stay free for logins.
 */
export async function scalePicture(scaling: Scaling): Promise<Buffer | undefined> {
  const worker = fileURLToPath(import.meta.resolve('#dist/picture-worker.js'));
  try {
    const { stdout } = await promisify(execFile)(process.execPath, [worker, JSON.stringify(scaling)], {
      encoding: 'buffer',
      maxBuffer: Infinity,
      timeout: GIVE_UP_MS,
    });
    return stdout;
  } catch (error) {
    const { code, killed } = error as ExecFileException;
    if (code === UNREADABLE || killed) return undefined;
    throw error;
  }
}
