import {XMLParser, XMLValidator} from 'fast-xml-parser';
import moment from 'moment-timezone';
import {DAY_BOUNDARY_HOUR, findTimezoneName, type EventPeriod} from '../../../domain/time';
import {assertSessionCount} from '../program/sessions';
import {parseDurationMinutes} from './durations';
import {ImportError, quoteValue, type ParsedProgram, type ParsedSession} from './parsedProgram';
import {convertToPlainText, decodeText} from './text';

/** With the parser's options, a child element is an array, and an attribute or the text is a string. */
type XmlElement = {[name: string]: XmlElement[] | string | undefined};

const PARSER_OPTIONS = {
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  alwaysCreateTextNode: true,
  isArray: (_name: string, _path: unknown, _isLeaf: boolean, isAttribute: boolean) => !isAttribute,
};

function getChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  const children = element?.[name];
  return Array.isArray(children) ? children : [];
}

/** The value of an attribute, or the text of the first child element of that name. */
function getText(element: XmlElement | undefined, name = '#text'): string | undefined {
  const value = element?.[name];
  return Array.isArray(value) ? (getText(value[0]) ?? '') : value?.trim();
}

function readSchedule(text: string): XmlElement | undefined {
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw new ImportError(
      'The XML is damaged or incomplete. Export it again.',
      `Line ${validation.err.line}`,
    );
  }
  try {
    return getChildren(new XMLParser(PARSER_OPTIONS).parse(text), 'schedule')[0];
  } catch {
    throw new ImportError('The XML is nested too deeply or defines entities that we can’t read.');
  }
}

/** Older exports have only the day's date and a clock time, and list a night's sessions under the day before. */
function readStart(element: XmlElement, day: XmlElement, timezone: string): moment.Moment {
  const dateText = getText(element, 'date');
  if (dateText?.includes(':')) {
    return moment.tz(dateText, moment.ISO_8601, timezone);
  }
  const start = moment.tz(
    `${dateText || getText(day, '@date')} ${getText(element, 'start')}`,
    ['YYYY-MM-DD HH:mm', 'YYYY-MM-DD H:mm', 'YYYY-MM-DD HH:mm:ss'],
    true,
    timezone,
  );
  return start.add(Number(!dateText && start.hour() < DAY_BOUNDARY_HOUR), 'day');
}

/** Reads the schedule XML of frab, pretalx and Pentabarf. */
export function parseXml(bytes: Buffer, event: EventPeriod): ParsedProgram {
  const schedule = readSchedule(decodeText(bytes).trimStart());
  if (!schedule) {
    throw new ImportError('This XML file isn’t a frab or pretalx schedule.');
  }
  const timezone =
    findTimezoneName(getText(getChildren(schedule, 'conference')[0], 'time_zone_name') ?? '') ??
    event.timezone;
  const entries = getChildren(schedule, 'day').flatMap(day =>
    getChildren(day, 'room').flatMap(room =>
      getChildren(room, 'event').map(element => ({day, room, element})),
    ),
  );
  assertSessionCount(entries.length);
  const sessions = entries.map(({day, room, element}, index): ParsedSession => {
    const title = getText(element, 'title') ?? '';
    const source = `Session ${index + 1}`;
    const start = readStart(element, day, timezone);
    const durationMinutes = parseDurationMinutes(getText(element, 'duration') ?? '');
    if (!start.isValid() || durationMinutes === undefined) {
      throw new ImportError(
        `We can’t read the ${start.isValid() ? 'duration' : 'start'} of ${quoteValue(title)}.`,
        source,
      );
    }
    const paragraphs = ['subtitle', 'abstract', 'description'].map(name =>
      convertToPlainText(getText(element, name) ?? ''),
    );
    const [persons] = getChildren(element, 'persons');
    return {
      source,
      externalId: getText(element, '@guid') || getText(element, '@id'),
      title,
      startsAt: start.toISOString(),
      endsAt: start.add(durationMinutes, 'minutes').toISOString(),
      description: [...new Set(paragraphs)].filter(Boolean).join('\n\n'),
      roomName: getText(element, 'room') || getText(room, '@name'),
      trackName: getText(element, 'track'),
      speakerNames: persons && getChildren(persons, 'person').map(person => getText(person) ?? ''),
    };
  });
  return {sessions, warnings: []};
}
