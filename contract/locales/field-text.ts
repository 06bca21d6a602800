import type { core } from 'zod';

import type fields from './en/fields.json';

export type FieldText = keyof typeof fields;

interface FieldFault {
  key: `fields.${FieldText}`;
  values?: Record<string, string | number>;
}

type Issue = core.$ZodIssue | core.$ZodRawIssue;

function bound(issue: Extract<Issue, { code: 'too_small' | 'too_big' }>): FieldFault {
  const small = issue.code === 'too_small';
  const limit = Number(small ? issue.minimum : issue.maximum);
  const values = { limit };
  if (issue.origin === 'string') {
    return { key: small ? (limit === 1 ? 'fields.required' : 'fields.tooShort') : 'fields.tooLong', values };
  }
  if (issue.origin === 'array') return { key: small ? 'fields.tooFew' : 'fields.tooMany', values };
  return { key: small ? 'fields.tooLow' : 'fields.tooHigh', values };
}

/** The text for a failed check, the same under a form's field and in the API's `fields`. */
export function fieldFault(issue: Issue): FieldFault {
  switch (issue.code) {
    case 'too_small':
    case 'too_big':
      return bound(issue);
    case 'invalid_type':
    case 'invalid_value':
      return {
        key: issue.input === undefined || issue.input === null ? 'fields.required' : 'fields.invalid',
      };
    case 'invalid_format':
      return {
        key:
          issue.format === 'email'
            ? 'fields.email'
            : issue.format.startsWith('date')
              ? 'fields.date'
              : 'fields.invalid',
      };
    case 'custom':
      return { key: `fields.${(issue.params?.text as FieldText | undefined) ?? 'invalid'}` };
    default:
      return { key: 'fields.invalid' };
  }
}
