import type {z} from 'zod';
import {idSchema} from '../../domain/api/primitives';
import {NotFoundError, ValidationError} from './errors';

/** Supplies the message for an issue whose schema has none of its own. */
function describeIssue({path = []}: z.core.$ZodRawIssue): string {
  return path.length > 0
    ? `“${path.join('.')}” is missing or not valid.`
    : 'The request is incomplete or not valid.';
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, {error: describeIssue});
  if (result.success) {
    return result.data;
  }
  const fieldErrors: Record<string, string> = {};
  for (const {path, message} of result.error.issues.slice(0, 50)) {
    fieldErrors[path.join('.')] ??= message;
  }
  throw new ValidationError(fieldErrors);
}

export function parsePathParams(params: Record<string, unknown>): Record<string, string> {
  const parsedParams: Record<string, string> = {};
  for (const [name, value] of Object.entries(params)) {
    const parsedValue = name === 'id' || name.endsWith('Id') ? idSchema.safeParse(value).data : String(value);
    if (parsedValue === undefined || parsedValue.includes('\0')) {
      throw new NotFoundError();
    }
    parsedParams[name] = parsedValue;
  }
  return parsedParams;
}
