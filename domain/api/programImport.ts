import {z} from 'zod';
import {MEGABYTE} from '../limits';
import {requireOrganizer} from './access';
import {timestampSchema} from './primitives';
import {defineRoute} from './route';

export const MAX_IMPORT_BYTES = 10 * MEGABYTE;

const importedSessionSummarySchema = z.object({title: z.string(), startsAt: timestampSchema});

const sessionFieldSchema = z.enum(['title', 'time', 'room', 'track', 'speakers', 'description', 'status']);
export type SessionField = z.infer<typeof sessionFieldSchema>;

const importReportSchema = z.object({
  dryRun: z.boolean(),
  format: z.enum(['csv', 'xml', 'ics']),
  /** The sessions in the file, and the rooms, tracks and speakers that they use. */
  sessionCount: z.int(),
  roomCount: z.int(),
  trackCount: z.int(),
  speakerCount: z.int(),
  newCount: z.int(),
  changedCount: z.int(),
  unchangedCount: z.int(),
  missingCount: z.int(),
  /** Users who are notified because a session in their schedule moves or is cancelled. */
  notifiedUserCount: z.int(),
  newSessions: z.array(importedSessionSummarySchema),
  changedSessions: z.array(importedSessionSummarySchema.extend({changedFields: z.array(sessionFieldSchema)})),
  /** In the program but not in the file. They stay as they are unless `cancelMissing` is set. */
  missingSessions: z.array(importedSessionSummarySchema),
  /** Sentences for the organizer; none stops the import. */
  warnings: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReportSchema>;

const importOptionsSchema = z.object({
  dryRun: z.stringbool().default(false),
  cancelMissing: z.stringbool().default(false),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const programImportRoutes = {
  importProgram: defineRoute({
    method: 'post',
    path: '/events/:id/program/import',
    summary: 'Import sessions from CSV, frab or pretalx XML, or iCalendar',
    access: requireOrganizer('event'),
    query: importOptionsSchema,
    upload: {maxBytes: MAX_IMPORT_BYTES},
    response: importReportSchema,
  }),
  getImportTemplate: defineRoute({
    method: 'get',
    path: '/events/:id/program/template.csv',
    summary: 'Download a CSV file to fill in and import',
    access: requireOrganizer('event'),
    responseType: 'text/csv',
  }),
};
