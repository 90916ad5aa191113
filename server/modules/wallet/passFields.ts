import {EVENT_KIND_LABELS} from '../../../domain/api/events';
import {buildEventUrl, formatTicketCode} from '../../../domain/codes';
import type {PassDocument, PassField} from '../../../domain/passDocument';
import {formatDay, formatZoneAbbreviation} from '../../../domain/time';
import type {ServerConfig} from '../../config';
import {buildPersonalJoinUrl} from '../events/joinLinks';
import {formatPassDate} from './passDates';
import type {PassSource, PassStatus} from './passQueries';

const STATUS_TEXTS: Record<PassStatus, string> = {
  valid: 'Valid',
  checked_in: 'Checked in',
  void: 'This ticket was cancelled or refunded.',
  event_cancelled: 'This event was cancelled.',
  superseded: 'This ticket was transferred, so this pass no longer works.',
};

export function isPassVoided({status}: Pick<PassSource, 'status'>): boolean {
  return status !== 'valid' && status !== 'checked_in';
}

function buildDateField(
  source: PassSource,
  key: 'startsAt' | 'endsAt',
  label: string,
  changeMessage: string,
): PassField {
  return {
    key,
    label: `${label} (${formatZoneAbbreviation(source[key], source.timezone)})`,
    value: formatPassDate(source[key], source.timezone),
    dateStyle: 'PKDateStyleMedium',
    timeStyle: 'PKDateStyleShort',
    ignoresTimeZone: true,
    changeMessage,
  };
}

/** The only field that stays visible when passes are stacked. */
function buildHeaderField(source: PassSource): PassField {
  const [weekday = '', day = ''] = formatDay(source.startsAt, source.timezone).split(', ');
  const content = isPassVoided(source)
    ? {label: 'TICKET', value: 'Void'}
    : {label: weekday.toUpperCase(), value: day};
  return {key: 'summary', ...content, textAlignment: 'PKTextAlignmentRight'};
}

/** Repeats the names in full, since Wallet shortens long text on the front. */
function buildBackFields(source: PassSource, config: ServerConfig): PassField[] {
  const {eventId, holderUserId} = source;
  const joinUrl = source.joinUrl && holderUserId && buildPersonalJoinUrl(config, eventId, holderUserId);
  const buildTextField = (key: string, label: string, value: string): PassField => ({
    key,
    label,
    value,
    dataDetectorTypes: [],
  });
  const buildLinkField = (key: string, label: string, value: string | null): PassField => ({
    key,
    label,
    value: value ?? '',
    dataDetectorTypes: ['PKDataDetectorTypeLink'],
  });
  return [
    buildTextField('fullTitle', 'Event', source.title),
    buildDateField(source, 'endsAt', 'Ends', 'The event now ends %@'),
    buildLinkField('joinUrl', 'Join online', joinUrl),
    buildTextField('fullVenue', 'Venue', source.venue),
    {
      key: 'address',
      label: 'Address',
      value: source.address,
      dataDetectorTypes: ['PKDataDetectorTypeAddress'],
      changeMessage: 'New address: %@',
    },
    buildTextField('fullHolderName', 'Attendee', source.holderName),
    buildTextField('fullTierName', 'Ticket', source.tierName),
    buildTextField('code', 'Ticket code', source.code && formatTicketCode(source.code)),
    buildTextField('order', 'Order', source.orderReference),
    buildTextField('organizer', 'Organizer', source.organizationName),
    buildLinkField('contactEmail', 'Contact', source.contactEmail),
    buildLinkField('eventUrl', 'Event page', buildEventUrl(config.publicUrl, source.eventCode)),
  ];
}

/** Wallet announces a changed value only when its field has a `changeMessage`. A voided pass announces only why. */
export function buildPassFields(
  currentSource: PassSource,
  config: ServerConfig,
): PassDocument['eventTicket'] {
  const isVoided = isPassVoided(currentSource);
  // After a transfer these values belong to the next holder.
  const source = isVoided ? {...currentSource, holderName: '', code: '', joinUrl: null} : currentSource;
  const selectFields = (fields: PassField[]) =>
    fields
      .filter(field => field.value)
      .map(field => (isVoided ? {...field, changeMessage: undefined} : field));
  const venue = source.venue || (currentSource.joinUrl ? 'Online' : 'To be announced');
  return {
    headerFields: [buildHeaderField(source)],
    primaryFields: selectFields([
      {
        key: 'title',
        label: EVENT_KIND_LABELS[source.kind].toUpperCase(),
        value: source.title,
        changeMessage: 'The event is now called %@',
      },
    ]),
    secondaryFields: selectFields([buildDateField(source, 'startsAt', 'STARTS', 'The event now starts %@')]),
    auxiliaryFields: selectFields([
      {key: 'venue', label: 'VENUE', value: venue, row: 0, changeMessage: 'New venue: %@'},
      {
        key: 'holderName',
        label: 'ATTENDEE',
        value: source.holderName,
        row: 1,
        changeMessage: 'The name on your ticket is now %@',
      },
      {key: 'tierName', label: 'TICKET', value: source.tierName, row: 1},
    ]),
    backFields: [
      {
        key: 'status',
        label: 'Status',
        value: STATUS_TEXTS[source.status],
        changeMessage: isVoided ? '%@' : undefined,
      },
      ...selectFields(buildBackFields(source, config)),
    ],
  };
}
