import { createHash, type Hash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { errorCodes, type FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { currentJournal } from '../database/journal';
import { isZip } from '../documents/read/unzip';
import { boundedQueue } from '../support/bounded-queue';
import { requireRoom } from '../support/disk-space';
import { heavyWork, LARGE_JOB_BYTES } from '../support/heavy-work';
import { invalid } from '../support/refusal';
import { withScratchFolder } from '../support/scratch-folder';
import { actorOf } from './access';
import type { Api } from './api';

const STALLED_MS = 30_000;

/** How much memory a file takes while it is parsed, for each of its bytes. */
const PARSED_GROWTH = 24;

/**
 * Bounds the disk that uploads take before they are stored. One that waits here is not yet read, so it is refused well
 * before the listener's request timeout would cut it off without a word.
 */
const inTurn = boundedQueue({ atOnce: 64, perOwner: 4, waiting: 200, waitMs: 60_000 });

/** Registers routes whose request body is a file, whatever its content type. It stays unread until `receiveFile`. */
export function withFileBodies(api: Api, addRoutes: (files: Api) => void): void {
  void api.register(async (files) => {
    files.removeAllContentTypeParsers();
    files.addContentTypeParser('*', ({ headers, routeOptions }, _body, done) =>
      done(
        Number(headers['content-length']) > routeOptions.bodyLimit
          ? new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE()
          : null,
      ),
    );
    addRoutes(files);
  });
}

async function* bodyOf(
  { raw, socket, routeOptions }: FastifyRequest,
  folder: string,
  digest: Hash,
): AsyncGenerator<Buffer> {
  let size = 0;
  socket.setTimeout(STALLED_MS);
  try {
    // Not destroyed at a fault, so that the refusal still reaches the sender.
    for await (const chunk of raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      if ((size += chunk.length) > routeOptions.bodyLimit) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
      requireRoom(folder, chunk.length);
      digest.update(chunk);
      yield chunk;
    }
  } catch (error) {
    throw socket.destroyed ? invalid('unreadable_request') : error;
  } finally {
    socket.setTimeout(0);
    raw.resume();
  }
}

/** Writes the request's body to disk as it arrives, so that a slow one holds no memory. The file lasts while `use` runs. */
export const receiveFile = <Result>(
  ctx: Context,
  request: FastifyRequest,
  use: (path: string, size: number) => Promise<Result>,
): Promise<Result> =>
  inTurn([actorOf(request).id], () =>
    withScratchFolder(ctx.settings, async (folder) => {
      const path = join(folder, 'upload');
      const file = createWriteStream(path);
      const digest = createHash('sha256');
      await pipeline(bodyOf(request, folder, digest), file);
      currentJournal()?.checkInput(digest.digest('base64url'));
      return use(path, file.bytesWritten);
    }),
  );

/** A small ZIP may hold a large file. */
const memoryToParse = async (path: string, size: number): Promise<number> =>
  isZip(await buffer(createReadStream(path, { end: 3 }))) ? LARGE_JOB_BYTES : size * PARSED_GROWTH;

/** Hands over the request's body once it is whole and there is memory for it. Pass `parsed: false` if it is only stored. */
export const receiveBytes = <Result>(
  ctx: Context,
  request: FastifyRequest,
  use: (bytes: Buffer) => Promise<Result>,
  { parsed = true } = {},
): Promise<Result> =>
  receiveFile(ctx, request, async (path, size) =>
    heavyWork(actorOf(request).id, parsed ? await memoryToParse(path, size) : size, async () =>
      use(await readFile(path)),
    ),
  );
