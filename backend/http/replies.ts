import type { FastifySerializerCompiler } from 'fastify';
import { compile, type ZodType } from 'zod';

/** Checks a reply and drops the fields that its schema does not name. Compiled at first use, to keep the start quick. */
export const writeWithZod: FastifySerializerCompiler<ZodType> = ({ schema }) => {
  let compiled: ZodType | undefined;
  return (reply) => JSON.stringify((compiled ??= compile(schema)).parse(reply));
};
