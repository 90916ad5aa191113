import {z} from 'zod';
import {DAY_MS} from '../../domain/time';
import {generateEmail} from './TestApi';

/** For fields whose valid values the JSON Schema does not express. */
const SAMPLES_BY_FIELD = {
  timezone: 'UTC',
  currency: 'USD',
  phone: '+12025550123',
  color: '#1565C0',
  pin: '1234',
  amountOffCents: null,
  version: 1,
  role: 'staff',
};

async function buildSample(schema, fieldName, entitySet) {
  if (fieldName in SAMPLES_BY_FIELD) {
    return SAMPLES_BY_FIELD[fieldName];
  }
  const {
    type,
    format,
    enum: options,
    const: constant,
    properties = {},
    items,
    pattern,
    minimum = 0,
    maximum = Infinity,
  } = (schema.anyOf ?? schema.oneOf)?.[0] ?? schema;
  switch (format ?? type) {
    case 'object': {
      const sample = {};
      for (const [name, property] of Object.entries(properties)) {
        sample[name] = await buildSample(property, name, entitySet);
      }
      return sample;
    }
    case 'array':
      return [await buildSample(items ?? {}, fieldName, entitySet)];
    case 'integer':
    case 'number':
      return Math.min(maximum, Math.max(minimum, fieldName.endsWith('Cents') ? 2000 : 1));
    case 'boolean':
      return true;
    case 'uuid':
      return entitySet.getFieldId(fieldName);
    case 'uri':
      return 'https://example.org';
    default:
      if (/^at$|At$|End$|deadline/.test(fieldName)) {
        return new Date(Date.now() + (fieldName === 'endsAt' ? 31 : 30) * DAY_MS).toISOString();
      }
      return (
        constant ??
        options?.[0] ??
        (/email/i.test(fieldName)
          ? generateEmail()
          : (['text', '1', ''].find(text => new RegExp(pattern).test(text)) ?? 'text'))
      );
  }
}

/** A plausible input for `zodSchema` with every field present, and with IDs of real entities. */
export function buildInputSample(zodSchema, entitySet) {
  return (
    zodSchema && buildSample(z.toJSONSchema(zodSchema, {io: 'input', unrepresentable: 'any'}), '', entitySet)
  );
}

const MALFORMED_VALUES = {
  string: [
    '',
    '\0',
    '\ud800',
    "'; --<b>%_\\",
    'x'.repeat(20_000),
    '00000000-0000-4000-8000-000000000000',
    '0000-00-00T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '1970-01-01T00:00:00Z',
    '9'.repeat(25),
    7,
  ],
  number: [0, -1, 0.5, 99_999_999, 2 ** 31, 2 ** 53, 1e308, '7'],
  boolean: [false, 'true'],
  object: [[], {}, JSON.parse('{"__proto__": 1, "\\u0000": 1}'), 'text'],
};

/** Yields copies of `sample` in which exactly one value, at any depth, is missing or malformed. */
export function* generateMalformedVariants(sample) {
  yield* [undefined, null, ...MALFORMED_VALUES[sample === null ? 'number' : typeof sample]];
  if (Array.isArray(sample)) {
    yield [sample[0], sample[0]];
  }
  for (const [key, value] of Object.entries(typeof sample === 'object' ? (sample ?? {}) : {})) {
    for (const variant of generateMalformedVariants(value)) {
      yield Array.isArray(sample) ? [variant] : {...sample, [key]: variant};
    }
  }
}
