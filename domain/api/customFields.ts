import {z} from 'zod';
import {requireOrganizer} from './access';
import {baseVersionSchema, orderedIdsSchema} from './editing';
import {createRequiredTextSchema, createTextSchema, idSchema} from './primitives';
import {defineRoute} from './route';

export const MAX_ANSWER_LENGTH = 1000;

const fieldTypeSchema = z.enum(['text', 'choice', 'checkbox']);
const fieldScopeSchema = z.enum(['order', 'ticket']);

export const customFieldSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  label: z.string(),
  type: fieldTypeSchema,
  /** Whether the field is asked once per order or for each ticket. */
  scope: fieldScopeSchema,
  required: z.boolean(),
  options: z.array(z.string()),
  version: z.int(),
});
export type CustomField = z.infer<typeof customFieldSchema>;

export const FIELD_TYPE_LABELS: Record<CustomField['type'], string> = {
  text: 'Text',
  choice: 'Choice',
  checkbox: 'Checkbox',
};
export const FIELD_SCOPE_LABELS: Record<CustomField['scope'], string> = {
  order: 'Once per order',
  ticket: 'For each ticket',
};

/** Answers by custom field ID. */
export const answersSchema = z.record(
  z.string().max(64),
  z.union([createTextSchema(MAX_ANSWER_LENGTH), z.boolean()]),
);
export type Answers = z.infer<typeof answersSchema>;

export const customFieldInputSchema = z
  .object({
    label: createRequiredTextSchema(200, 'Enter the question.'),
    type: fieldTypeSchema,
    scope: fieldScopeSchema.default('order'),
    required: z.boolean().default(false),
    options: z
      .array(createRequiredTextSchema(100, 'Enter the choice.'))
      .max(50, 'Use at most 50 choices.')
      .default([]),
  })
  .refine(
    ({type, options}) =>
      type !== 'choice' || (options.length >= 2 && new Set(options).size === options.length),
    {
      path: ['options'],
      error: 'Give at least two choices, all different.',
    },
  );
export type CustomFieldInput = z.infer<typeof customFieldInputSchema>;

export const customFieldUpdateSchema = customFieldInputSchema.safeExtend({version: baseVersionSchema});
export type CustomFieldUpdate = z.infer<typeof customFieldUpdateSchema>;

export const customFieldRoutes = {
  createCustomField: defineRoute({
    method: 'post',
    path: '/events/:id/custom-fields',
    summary: 'Add a question to the registration form',
    access: requireOrganizer('event'),
    body: customFieldInputSchema,
    response: customFieldSchema,
    idempotent: true,
  }),
  updateCustomField: defineRoute({
    method: 'put',
    path: '/custom-fields/:id',
    summary: 'Replace a question; its type and scope are fixed once it has answers',
    access: requireOrganizer('customField'),
    body: customFieldUpdateSchema,
    response: customFieldSchema,
  }),
  archiveCustomField: defineRoute({
    method: 'delete',
    path: '/custom-fields/:id',
    summary: 'Stop asking a question; its answers stay',
    access: requireOrganizer('customField'),
  }),
  reorderCustomFields: defineRoute({
    method: 'put',
    path: '/events/:id/custom-fields/order',
    summary: 'Set the order in which questions are asked',
    access: requireOrganizer('event'),
    body: orderedIdsSchema,
  }),
};
