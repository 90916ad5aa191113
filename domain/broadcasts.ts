import type {BroadcastFields} from './api/broadcasts';
import type {EventSummary} from './api/events';
import {countSmsSegments, formatSmsText, MAX_SMS_SEGMENTS} from './sms';
import {MINUTE_MS} from './time';

const MIN_SCHEDULE_LEAD_MINUTES = 5;

export type BroadcastContent = Pick<BroadcastFields, 'channel' | 'subject' | 'body'>;

/** What a recipient sees. */
export function formatBroadcastMessage(
  event: EventSummary,
  {channel, subject, body}: BroadcastContent,
): {title: string; text: string} {
  return {
    title: subject || event.title,
    text: channel === 'sms' ? formatSmsText(event.organizationName, body) : body,
  };
}

/** The SMS segments that `body` takes for one recipient. */
export function countBroadcastSegments(event: EventSummary, body: string): number {
  return countSmsSegments(formatSmsText(event.organizationName, body));
}

/** Returns error messages by field for a broadcast that is about to be sent or scheduled. */
export function validateBroadcast(
  event: EventSummary,
  fields: BroadcastContent & Pick<BroadcastFields, 'sendAt'>,
  currentTimeMs: number,
): Record<string, string> {
  const errors: Record<string, string> = {};
  if (fields.channel === 'sms' && countBroadcastSegments(event, fields.body) > MAX_SMS_SEGMENTS) {
    errors.body = `A text message can have at most ${MAX_SMS_SEGMENTS} segments. Shorten it, or send it by email.`;
  }
  if (fields.sendAt && Date.parse(fields.sendAt) < currentTimeMs + MIN_SCHEDULE_LEAD_MINUTES * MINUTE_MS) {
    errors.sendAt = `Choose a time at least ${MIN_SCHEDULE_LEAD_MINUTES} minutes from now.`;
  }
  return errors;
}
