import { basename, dirname, extname } from 'node:path';
import { Readable } from 'node:stream';

import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Api } from './api';

/** Registers routes whose request body is a file, whatever its content type. */
export function withFileBodies(api: Api, addRoutes: (files: Api) => void): void {
  void api.register(async (files) => {
    files.removeAllContentTypeParsers();
    files.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    addRoutes(files);
  });
}

export const fileOf = (request: FastifyRequest): Buffer =>
  (request.body as Buffer | undefined) ?? Buffer.alloc(0);

export const sendStoredFile = (reply: FastifyReply, path: string): FastifyReply =>
  reply.sendFile(basename(path), dirname(path), { cacheControl: false });

const documentTypes: Record<string, string> = {
  '.csv': 'text/csv; charset=utf-8',
  '.pdf': 'application/pdf',
  '.zip': 'application/zip',
};

/** Streams a document at the pace of its reader. The name must be ours, never a user's text. */
export const sendDocument = (
  reply: FastifyReply,
  name: string,
  content: AsyncIterable<string | Uint8Array>,
): FastifyReply =>
  reply
    .headers({
      'content-type': documentTypes[extname(name)],
      'content-disposition': `attachment; filename="${name}"`,
    })
    .send(Readable.from(content, { objectMode: false }));
