import moment from 'moment-timezone';
import type {EventPeriod} from '../../../../domain/time';
import {renderCsv, type CsvColumn} from '../../../templates/csv';

/** Times are minutes after the event's start. */
const EXAMPLE_SESSIONS = [
  {
    title: 'Welcome',
    startMinutes: 0,
    endMinutes: 30,
    room: 'Main Hall',
    track: 'Plenary',
    speakers: 'First Speaker; Second Speaker',
    description: 'What attendees can expect.',
  },
  {title: 'Break', startMinutes: 30, endMinutes: 45, room: '', track: '', speakers: '', description: ''},
];

export function renderTemplateCsv({startsAt, timezone}: EventPeriod): string {
  const formatOffset = (minutes: number, format: string) =>
    moment.tz(startsAt, timezone).add(minutes, 'minutes').format(format);
  const columns: CsvColumn<(typeof EXAMPLE_SESSIONS)[number]>[] = [
    ['Title', session => session.title],
    ['Date', session => formatOffset(session.startMinutes, 'YYYY-MM-DD')],
    ['Start', session => formatOffset(session.startMinutes, 'h:mm A')],
    ['End', session => formatOffset(session.endMinutes, 'h:mm A')],
    ['Room', session => session.room],
    ['Track', session => session.track],
    ['Speakers', session => session.speakers],
    ['Description', session => session.description],
  ];
  return renderCsv(columns, EXAMPLE_SESSIONS);
}
