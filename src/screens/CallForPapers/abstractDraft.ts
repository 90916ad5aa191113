import {type z} from 'zod';
import {type abstractInputSchema} from '../../../domain/api/callForPapers';
import type {RecordFormat} from '../../store/recordStorage';

export type AbstractDraft = z.input<typeof abstractInputSchema>;

/** Unsent text, by abstract ID or, for a new abstract, by event ID. */
export const ABSTRACT_DRAFT_RECORD: RecordFormat<AbstractDraft> = {
  name: 'abstractDraft',
  kind: 'queue',
  version: 1,
};
