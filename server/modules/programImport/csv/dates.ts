import moment from 'moment-timezone';
import type {EventPeriod} from '../../../../domain/time';
import {ImportError, quoteValue} from '../parsedProgram';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const SPREADSHEET_EPOCH = '1899-12-30';
const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'YYYY MMM D',
  'D MMM YYYY',
  'MMM D YYYY',
  'D MMM YY',
  'MMM D YY',
  'YYYYMMDD',
];
const WEEKDAY_PATTERN = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/g;
const MONTH_PATTERN = /(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*/;

type FieldOrder = 'D M' | 'M D';

function parseDate(cell: string, fieldOrder: FieldOrder, event: EventPeriod): string | undefined {
  if (/^\d{5}$/.test(cell)) {
    return moment.utc(SPREADSHEET_EPOCH).add(Number(cell), 'days').format(ISO_DATE_FORMAT);
  }
  const fields = cell
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(MONTH_PATTERN, ' $1 ')
    .replace(/(?<=\d)(st|nd|rd|th)\b|\b(of|at)\b|\b0(?=\d\b)/g, '')
    .split(/[\s,./年月日-]+/)
    .filter(Boolean);
  // Every locale that writes dates with dots puts the day before the month.
  const order = /^\d+\. ?\d+\./.test(cell) ? 'D M' : fieldOrder;
  const eventYear = moment.utc(event.startsAt).year();
  const years = fields.length === 2 ? [eventYear - 1, eventYear, eventYear + 1] : [''];
  return years
    .flatMap(year =>
      [...UNAMBIGUOUS_FORMATS, `${order} YYYY`, `${order} YY`].map(format =>
        moment.utc([...fields, year].join(' ').trim(), format, true),
      ),
    )
    .filter(date => date.isValid())
    .sort((left, right) => Math.abs(left.diff(event.startsAt)) - Math.abs(right.diff(event.startsAt)))[0]
    ?.format(ISO_DATE_FORMAT);
}

/**
 * Converts each date of a file, given with the first row that has it, to `YYYY-MM-DD`. Whether 03/04 puts the day or
 * the month first is decided for the whole file: by a date that is valid in one order only, else by the event's days.
 */
export function resolveDates(
  sourcesByCell: ReadonlyMap<string, string>,
  event: EventPeriod,
): Map<string, string | undefined> {
  const interpretations = Array.from(sourcesByCell, ([cell, source]) => {
    const dayFirst = parseDate(cell, 'D M', event);
    const monthFirst = parseDate(cell, 'M D', event);
    if (!dayFirst && !monthFirst) {
      throw new ImportError(
        `We can’t read the date ${quoteValue(cell)}. Write it like ${moment.tz(event.startsAt, event.timezone).format('MMM D, YYYY')}.`,
        source,
      );
    }
    return {cell, source, dayFirst, monthFirst};
  });
  const [firstDay = '', lastDay = ''] = [event.startsAt, event.endsAt].map(instant =>
    moment.tz(instant, event.timezone).format(ISO_DATE_FORMAT),
  );
  const isEventDay = (date = '') => date >= firstDay && date <= lastDay;
  const differingInterpretations = interpretations.filter(
    interpretation => interpretation.dayFirst !== interpretation.monthFirst,
  );
  const validOrders = (['dayFirst', 'monthFirst'] as const).filter(order =>
    interpretations.every(interpretation => interpretation[order]),
  );
  const orders =
    validOrders.length > 1
      ? validOrders.filter(order =>
          differingInterpretations.some(interpretation => isEventDay(interpretation[order])),
        )
      : validOrders;
  const [ambiguousInterpretation] = differingInterpretations;
  if (ambiguousInterpretation && orders.length !== 1) {
    const {cell, source, dayFirst, monthFirst} = ambiguousInterpretation;
    const cause =
      validOrders.length === 0
        ? `Some dates put the day first and others the month, starting with ${quoteValue(cell)}.`
        : `The date ${quoteValue(cell)} is ambiguous: it could be ${[monthFirst, dayFirst].map(date => moment.utc(date).format('MMMM D')).join(' or ')}.`;
    throw new ImportError(`${cause} Write the month as a word.`, source);
  }
  return new Map(
    interpretations.map(interpretation => [interpretation.cell, interpretation[orders[0] ?? 'dayFirst']]),
  );
}
