import type { FastifySchemaCompiler } from 'fastify';
import type * as z from 'zod';

import { Refused } from '../refusal';

const KINDS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a JSON list',
  object: 'a JSON object',
};
const FORMATS: Record<string, string> = {
  email: 'an email address',
  uuid: 'a UUID',
  datetime: 'a time such as 2025-03-01T14:05:00Z',
};

function bound(side: string, size: number | bigint, origin: string): string {
  if (origin === 'string') return `must have ${side} ${size} characters`;
  return origin === 'array' ? `must have ${side} ${size} entries` : `must be ${side} ${size}`;
}

function complaint(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      return `must be given, as ${KINDS[issue.expected] ?? issue.expected}`;
    case 'too_small':
      if (issue.origin !== 'number' && issue.minimum === 1) return 'must not be empty';
      return bound('at least', issue.minimum, issue.origin);
    case 'too_big':
      return bound('at most', issue.maximum, issue.origin);
    case 'invalid_value':
      return `must be ${issue.values.join(' or ')}`;
    case 'invalid_format':
      return `must be ${FORMATS[issue.format] ?? 'in the right form'}`;
    default:
      return 'is not valid';
  }
}

/** Refuses bad input with one plain sentence that names the field. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input) => {
    const { data, error } = schema.safeParse(input);
    const issue = error?.issues[0];
    if (!issue) return { value: data };
    const subject = issue.path.length > 0 ? `The ${issue.path.join('.')} field` : 'The request body';
    return { error: new Refused(400, 'bad_request', `${subject} ${complaint(issue)}.`) };
  };
