import {z} from 'zod';

const textSchema = z.string().min(1);
const dateSchema = z.iso.datetime({offset: true});
const colorSchema = z.string().regex(/^rgb\(\d{1,3}, \d{1,3}, \d{1,3}\)$/);
const dateStyleSchema = z.enum(['PKDateStyleShort', 'PKDateStyleMedium', 'PKDateStyleFull']);
const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

const fieldSchema = z
  .object({
    key: textSchema,
    label: textSchema,
    value: textSchema,
    changeMessage: z.string().includes('%@').optional(),
    dateStyle: dateStyleSchema.optional(),
    timeStyle: dateStyleSchema.optional(),
    ignoresTimeZone: z.boolean().optional(),
    textAlignment: z.literal('PKTextAlignmentRight').optional(),
    dataDetectorTypes: z.array(z.enum(['PKDataDetectorTypeLink', 'PKDataDetectorTypeAddress'])).optional(),
    row: z.literal([0, 1]).optional(),
  })
  .refine(
    field => !field.dateStyle || dateSchema.safeParse(field.value).success,
    'value must be an ISO 8601 timestamp with an offset when dateStyle is set',
  );
export type PassField = z.infer<typeof fieldSchema>;

const fieldGroupsSchema = z
  .object({
    headerFields: z.array(fieldSchema).max(3),
    primaryFields: z.array(fieldSchema).length(1),
    secondaryFields: z.array(fieldSchema).max(4),
    auxiliaryFields: z.array(fieldSchema).max(4),
    backFields: z.array(fieldSchema),
  })
  .refine(groups => {
    const keys = Object.values(groups).flatMap(fields => fields.map(field => field.key));
    return new Set(keys).size === keys.length;
  }, 'field keys must be unique');

/** The `pass.json` of an event ticket, with the constraints under which iOS accepts it. */
export const passDocumentSchema = z.object({
  formatVersion: z.literal(1),
  passTypeIdentifier: z.string().startsWith('pass.'),
  teamIdentifier: textSchema,
  serialNumber: textSchema,
  organizationName: textSchema,
  description: textSchema,
  logoText: textSchema,
  backgroundColor: colorSchema,
  foregroundColor: colorSchema,
  labelColor: colorSchema,
  groupingIdentifier: textSchema,
  sharingProhibited: z.boolean(),
  webServiceURL: z.url(),
  authenticationToken: z.string().min(16),
  voided: z.boolean(),
  expirationDate: dateSchema,
  relevantDate: dateSchema.optional(),
  relevantDates: z.array(z.object({startDate: dateSchema, endDate: dateSchema})).optional(),
  locations: z
    .array(coordinatesSchema.extend({relevantText: textSchema}))
    .max(10)
    .optional(),
  barcodes: z
    .array(
      z.object({
        format: z.literal('PKBarcodeFormatQR'),
        message: textSchema,
        messageEncoding: z.literal('iso-8859-1'),
        altText: textSchema,
      }),
    )
    .optional(),
  semantics: z
    .object({
      eventName: textSchema,
      eventType: z.enum([
        'PKEventTypeGeneric',
        'PKEventTypeConference',
        'PKEventTypeWorkshop',
        'PKEventTypeSocialGathering',
      ]),
      eventStartDate: dateSchema,
      eventEndDate: dateSchema,
      venueName: textSchema.optional(),
      venueLocation: coordinatesSchema.optional(),
      attendeeName: textSchema.optional(),
      admissionLevel: textSchema,
    })
    .optional(),
  eventTicket: fieldGroupsSchema,
});
export type PassDocument = z.infer<typeof passDocumentSchema>;
