import { fieldFault } from '@csm/contract/locales/field-text';
import { toNestErrors } from '@hookform/resolvers';
import { type FieldError, type FieldValues, get, type Resolver } from 'react-hook-form';
import type { core, ZodType } from 'zod';

import { i18n } from '@/i18n/i18n';

/** Where a fault of no single field goes. Not `root`, which the library clears before it submits. */
export const WHOLE_FORM = 'wholeForm';

function without(value: unknown, [key, ...deeper]: PropertyKey[]): unknown {
  if (key === undefined) return undefined;
  const parent = value as Record<PropertyKey, unknown>;
  return Object.assign(Array.isArray(value) ? [] : {}, parent, { [key]: without(parent[key], deeper) });
}

function toFieldError(issue: core.$ZodIssue): FieldError {
  const { key, values } = fieldFault(issue);
  // A money field restates the limit in its currency, since the schema counts cents.
  return { type: issue.code, message: i18n.t(key, values), types: { limit: String(values?.limit) } };
}

/** Checks a form against the API's own schema. A field left blank counts as left out. */
export function schemaResolver<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const blanks = (schema.safeParse(values).error?.issues ?? [])
      .map((issue) => issue.path)
      .filter((path) => ['', null].includes(get(values, path.join('.')) as string | null));
    const result = schema.safeParse(blanks.reduce<unknown>(without, values), { reportInput: true });
    if (result.success) return { values: result.data, errors: {} };

    const errors: Record<string, FieldError> = {};
    for (const issue of result.error.issues)
      errors[issue.path.join('.') || WHOLE_FORM] ??= toFieldError(issue);
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}
