import type { Endpoint } from '@csm/contract/endpoints/endpoint';
import { seen } from '@csm/contract/schemas/common';
import { ZodObject, type ZodType } from 'zod';

/** The body that an endpoint takes: its own, with `version` if it has `versionOf`. */
export function bodyOf({ body, versionOf, summary }: Endpoint): ZodType | undefined {
  if (!versionOf) return body;
  if (!body) return seen;
  if (!(body instanceof ZodObject)) throw new Error(`"${summary}" needs an object body to take a version`);
  return 'version' in body.shape ? body : body.safeExtend(seen.shape);
}
