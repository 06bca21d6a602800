import { basename, dirname, extname } from 'node:path';
import type { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';

import { boundedQueue } from '../support/bounded-queue';
import { siteOf } from '../support/network-address';

const STALLED_MS = 60_000;

/** Bounds the buffers and open files that slow readers hold. */
const inTurn = boundedQueue({ atOnce: 64, perOwner: 4, waiting: 200 });

export const sendStoredFile = (reply: FastifyReply, path: string): FastifyReply =>
  reply.sendFile(basename(path), dirname(path), { cacheControl: false });

const documentTypes: Record<string, string> = {
  '.csv': 'text/csv; charset=utf-8',
  '.pdf': 'application/pdf',
  '.zip': 'application/zip',
};

/** Opens a document in its reader's turn, and streams it at their pace. The name must be ours, never a user's text. */
export function sendDocument(
  reply: FastifyReply,
  name: string,
  open: (reader: string) => Promise<Readable>,
): Promise<void> {
  const { request } = reply;
  const reader = request.actor?.id ?? siteOf(request.ip);
  return inTurn([reader], async () => {
    if (request.socket.destroyed) return;
    const content = await open(reader);
    request.socket.setTimeout(STALLED_MS);
    await reply
      .headers({
        'content-type': documentTypes[extname(name)],
        'content-disposition': `attachment; filename="${name}"`,
      })
      .send(content);
  });
}
