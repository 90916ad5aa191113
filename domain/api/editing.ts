import {z} from 'zod';
import {createTextSchema, idSchema} from './primitives';

/** The version that an edit is based on; a stale one gets 409. */
export const baseVersionSchema = z.int32().optional();

export const orderedIdsSchema = z.object({ids: z.array(idSchema).max(1000)});

export const MAX_REASON_LENGTH = 500;

/** `reason` is passed on to the attendees whom a decision affects. */
export const reasonInputSchema = z.object({reason: createTextSchema(MAX_REASON_LENGTH).optional()});
