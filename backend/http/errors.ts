import { fieldFault } from '@csm/contract/locales/field-text';
import type { Language } from '@csm/contract/schemas/codes';
import type { ErrorReply } from '@csm/contract/schemas/common';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import type { core, ZodType } from 'zod';

import { outageOf } from '../database/outage';
import { notFound, invalid, Refusal, tooLarge, type RefusalKind } from '../support/refusal';
import { refusalText, textsIn } from '../support/texts';
import { languageOf } from './access';

const STATUS: Record<RefusalKind, number> = {
  unauthenticated: 401,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  tooLarge: 413,
  invalid: 422,
  throttled: 429,
};

const RETRY_AFTER_SECONDS = { disk_full: 60, unavailable: 5 };

class BadInput extends Error {
  constructor(readonly issues: core.$ZodIssue[]) {
    super('bad input');
  }
}

/** In an address, `?eventId=` means that no gala was chosen. */
const withoutBlanks = (query: object): object =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export const checkWithZod: FastifySchemaCompiler<ZodType> =
  ({ schema, httpPart }) =>
  (input: object | undefined) => {
    const given = input && httpPart === 'querystring' ? withoutBlanks(input) : input;
    // A call whose fields are all optional may come without a body.
    const parsed = schema.safeParse(given ?? {}, { reportInput: true });
    if (parsed.success) return { value: parsed.data };
    return { error: httpPart === 'params' ? notFound() : new BadInput(parsed.error.issues) };
  };

function describeInput({ issues }: BadInput, language: Language): ErrorReply {
  const t = textsIn(language);
  const fields = new Map<string, string>();
  for (const issue of issues.slice(0, 100)) {
    const { key, values } = fieldFault(issue);
    const path = issue.path.join('.');
    if (!fields.has(path)) fields.set(path, t(key, values));
  }
  return { code: 'bad_input', message: t('errors.bad_input'), fields: Object.fromEntries(fields) };
}

function describeRefusal(refusal: Refusal, language: Language): ErrorReply {
  const {
    code,
    details: { field },
  } = refusal;
  const message = refusalText(refusal, language);
  return { code, message, ...(field && { fields: { [field]: message } }) };
}

/** Fastify's own objections to a request, as our refusals. */
function refusalFor(error: FastifyError, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const kB = request.routeOptions.bodyLimit / 1024;
    return tooLarge(kB < 1024 ? `${kB} kB` : `${kB / 1024} MB`);
  }
  if (error.statusCode === 403 || error.statusCode === 404) return notFound();
  return error.statusCode && error.statusCode < 500 ? invalid('unreadable_request') : undefined;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const language = languageOf(request);
  reply.type('application/json').header('cache-control', 'no-store').removeHeader('content-disposition');
  if (error instanceof BadInput) return reply.code(STATUS.invalid).send(describeInput(error, language));

  const refusal = refusalFor(error, request);
  if (!refusal) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
    const outage = outageOf(error);
    if (outage) reply.header('retry-after', RETRY_AFTER_SECONDS[outage]);
    const code = outage ?? 'server_fault';
    return reply.code(outage ? 503 : 500).send({ code, message: textsIn(language)(`errors.${code}`) });
  }
  if (refusal.details.retryAfterSeconds) reply.header('retry-after', refusal.details.retryAfterSeconds);
  return reply.code(STATUS[refusal.kind]).send(describeRefusal(refusal, language));
}
