import moment from 'moment-timezone';
import type {z} from 'zod';
import type {UseFormReturn} from 'react-hook-form';
import {baseVersionSchema} from '../../../domain/api/editing';
import {EVENT_PERIOD_MESSAGE, eventFieldsSchema, type EventDetail} from '../../../domain/api/events';
import {getFileId} from '../../../domain/api/files';
import {idSchema} from '../../../domain/api/primitives';
import type {Currency} from '../../../domain/currencies';

export const eventFormSchema = eventFieldsSchema
  .extend({orgId: idSchema, version: baseVersionSchema})
  .refine(({startsAt, endsAt}) => endsAt > startsAt, {path: ['endsAt'], error: EVENT_PERIOD_MESSAGE})
  .refine(({kind, venue, joinUrl}) => kind !== 'webinar' || venue || joinUrl, {
    path: ['joinUrl'],
    error: 'Paste the link to your meeting. No link yet? Enter “Online” as the venue.',
  })
  .refine(({kind, venue, joinUrl}) => kind === 'webinar' || venue || joinUrl, {
    path: ['venue'],
    error: 'Enter a venue, or a join link below for an online event.',
  })
  .overwrite(values => ({...values, venue: values.venue || 'Online'}));
export type EventFormValues = z.input<typeof eventFormSchema>;
export type EventFormOutput = z.output<typeof eventFormSchema>;
export type EventFormHandle = UseFormReturn<EventFormValues, unknown, EventFormOutput>;

/** An evening two weeks ahead, in the phone's time zone. */
export function buildNewEventValues(
  orgId: string,
  currency: Currency,
  currentTimeMs: number,
): EventFormValues {
  const timezone = moment.tz.guess();
  const start = moment.tz(currentTimeMs, timezone).add(2, 'weeks').hour(18).startOf('hour');
  return {
    orgId,
    currency,
    timezone,
    title: '',
    kind: 'meeting',
    description: '',
    startsAt: start.toISOString(),
    endsAt: start.add(2, 'hours').toISOString(),
    venue: '',
    address: '',
    joinUrl: null,
    coverFileId: null,
    requiresApproval: false,
    capacity: null,
  };
}

export function buildEventValues(event: EventDetail): EventFormValues {
  return {
    orgId: event.orgId,
    version: event.version,
    title: event.title,
    kind: event.kind,
    description: event.description,
    startsAt: event.startsAt,
    endsAt: event.endsAt,
    timezone: event.timezone,
    venue: event.venue,
    address: event.address,
    joinUrl: event.joinUrl,
    coverFileId: getFileId(event.coverUrl),
    currency: event.currency,
    requiresApproval: event.requiresApproval,
    capacity: event.capacity,
  };
}
