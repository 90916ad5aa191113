import type {z} from 'zod';

/** A fault that the operator must correct; entry points print its message without a stack trace. */
export class ConfigurationError extends Error {}

function pickVariables(schema: z.ZodObject): Record<string, string | undefined> {
  return Object.fromEntries(Object.keys(schema.shape).map(name => [name, process.env[name] || undefined]));
}

/** Validates the environment variables that `schema` names. An empty variable counts as unset. */
export function readEnvironment<Schema extends z.ZodObject>(schema: Schema): z.output<Schema> {
  const variables = pickVariables(schema);
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const descriptions = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return variables[name] === undefined ? `${name} is not set` : `${name} is invalid (${message})`;
  });
  throw new ConfigurationError(`invalid environment: ${descriptions.join('; ')}`);
}

/** Reads an optional service's variables: null when none is set, an error when only some are. */
export function readOptionalEnvironment<Schema extends z.ZodObject>(schema: Schema): z.output<Schema> | null {
  return Object.values(pickVariables(schema)).some(Boolean) ? readEnvironment(schema) : null;
}
