import {ValidationError} from '../../http/errors';

/** A field is undefined when the file says nothing about it; an import then keeps the session's present value. */
export interface ParsedSession {
  /** Where the organizer finds the session in the file, such as "Row 7". */
  source: string;
  externalId?: string;
  title: string;
  startsAt: string;
  endsAt: string;
  description?: string;
  roomName?: string;
  trackName?: string;
  speakerNames?: string[];
  isCancelled?: boolean;
}

export interface ParsedProgram {
  sessions: ParsedSession[];
  warnings: string[];
}

export class ImportError extends ValidationError {
  constructor(message: string, source?: string) {
    super({file: source ? `${source}: ${message}` : message}, 'invalid_import');
  }
}

/** Quotes a value of the file for a message, shortened. */
export function quoteValue(text: string): string {
  return `“${text.length > 60 ? `${text.slice(0, 60)}…` : text}”`;
}
