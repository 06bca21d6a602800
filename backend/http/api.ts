import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';

export type Api = FastifyInstance;

/** The calls of one subject. Each set gets a scope of its own under `/api`. */
export type Routes = (api: Api, ctx: Context) => void;
