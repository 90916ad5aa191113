import {z} from 'zod';
import {CURRENCY_CODES} from '../currencies';
import {MAX_AMOUNT_CENTS, MAX_TICKETS_PER_EVENT} from '../limits';
import {findTimezoneName} from '../time';
import {formatNumber} from '../text';

export const idSchema = z.guid().toLowerCase();

/** Accepts ISO 8601 with any offset and yields UTC, so that parsed values sort as strings. */
export const timestampSchema = z.iso
  .datetime({offset: true, error: 'Choose a date and time.', abort: true})
  .regex(/^(19[7-9]|2[01]\d)\d-/, {error: 'Choose a year between 1970 and 2199.', abort: true})
  .overwrite(value => new Date(value).toISOString());

export const emailSchema = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254, {error: 'Enter a valid email address.', abort: true})
  .regex(z.regexes.email, 'Enter a valid email address.');

export const amountSchema = z
  .int('Enter an amount, such as 20 or 20.00.')
  .min(0, 'The amount cannot be negative.')
  .max(MAX_AMOUNT_CENTS, 'That amount is too large.');

export const capacitySchema = z
  .int('Enter a whole number.')
  .min(1, 'Enter 1 or more.')
  .max(MAX_TICKETS_PER_EVENT, `The limit is ${formatNumber(MAX_TICKETS_PER_EVENT)}.`);

export const currencySchema = z.enum(CURRENCY_CODES, 'Choose a supported currency.');

export const timezoneSchema = z
  .string('Choose a time zone.')
  .refine(value => findTimezoneName(value) !== undefined, 'Choose a time zone.')
  .overwrite(value => findTimezoneName(value) ?? value);

export const webUrlSchema = z
  .url({protocol: /^https?$/, error: 'Enter a link that starts with https://'})
  .max(2000);

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number, typeMessage?: string): z.ZodString {
  return z
    .string(typeMessage)
    .trim()
    .max(maxLength, `Use at most ${formatNumber(maxLength)} characters.`)
    .refine(value => !value.includes('\0'), 'Remove the unsupported character.');
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength, emptyMessage).min(1, emptyMessage);
}

export const personNameSchema = createRequiredTextSchema(100, 'Enter a name.');

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().optional()});
}

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Messages by the dotted path of the request field. */
    fieldErrors: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
