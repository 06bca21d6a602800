import { basename, dirname } from 'node:path';

import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Api } from './api';

/** Registers routes whose request body is a file, whatever its content type. Give each its `bodyLimit`. */
export function withFileBodies(api: Api, addRoutes: (files: Api) => void): void {
  void api.register(async (files) => {
    files.removeAllContentTypeParsers();
    files.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    addRoutes(files as Api);
  });
}

export const fileOf = (request: FastifyRequest): Buffer =>
  (request.body as Buffer | undefined) ?? Buffer.alloc(0);

export const sendStoredFile = (reply: FastifyReply, path: string): FastifyReply =>
  reply.sendFile(basename(path), dirname(path), { cacheControl: false });
