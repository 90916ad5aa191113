const MINUTES_PER_DAY = 1440;
const MERIDIEM = String.raw` ?(?<meridiem>[ap])\.?(?: ?m\.?)?`;
const ZONE = String.raw` ?(?<zone>z|(?:utc|gmt)?[+-]\d{1,2}(?::?\d\d)?|[a-z]{1,4}t|utc)`;
const MINUTES = String.raw`(?<minute>[0-5]\d)(?::[0-5]\d(?:[.,]\d+)?)?`;

/** A cell that is only a time can be terse: "9", "9.30", "0930", "9h30". */
const TIME_PATTERN = new RegExp(
  String.raw`^(?<hour>\d{1,2})(?:[:.h]?${MINUTES})?(?: ?h)?(?:${MERIDIEM})?(?:${ZONE})?$`,
  'i',
);
const DATE_TIME_PATTERN = /^(.*?\S)(?:T|,? (?:[-@] )?)(\d{1,2}(?:[:h]\d\d.*|(?:\.\d\d)? ?[ap]\.?m\b.*))$/i;

export interface ClockTime {
  /** Minutes since midnight; 1440 for "24:00". */
  minuteOfDay: number;
  hasMeridiem: boolean;
  /** True for a time such as "2:30", which people write for the afternoon too. */
  couldBeAfternoon: boolean;
  /** An offset or an abbreviation, in upper case. */
  zone?: string;
}

/** Splits a cell at the start of its time. `primaryPart` says what a cell with only one of the two holds. */
export function splitDateTime(cell: string, primaryPart: 'date' | 'time'): {date?: string; time?: string} {
  const text = cell.replace(/(12(:00)? ?)?noon/i, '12:00 PM').replace(/midnight/i, '24:00');
  // A spreadsheet's serial number counts days, and its fraction is the time.
  const [, date, time] = /^(\d{5})([.,]\d+)$/.exec(text) ?? DATE_TIME_PATTERN.exec(text) ?? [];
  return date ? {date, time} : {[primaryPart]: text || undefined};
}

export function parseClockTime(text: string): ClockTime | undefined {
  if (/^([.,]\d+|0[.,](\d|75|\d{3,}))$/.test(text)) {
    return {
      minuteOfDay: Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY),
      hasMeridiem: true,
      couldBeAfternoon: false,
    };
  }
  const {hour, minute = '0', meridiem, zone} = TIME_PATTERN.exec(text)?.groups ?? {};
  const hourOfDay = meridiem ? (Number(hour) % 12) + (/p/i.test(meridiem) ? 12 : 0) : Number(hour);
  const minuteOfDay = hourOfDay * 60 + Number(minute);
  if (!hour || minuteOfDay > MINUTES_PER_DAY || (Number(hour) > 12 && Number(hour) !== hourOfDay)) {
    return undefined;
  }
  return {
    minuteOfDay,
    hasMeridiem: Boolean(meridiem),
    couldBeAfternoon: !meridiem && /^[1-6]$/.test(hour),
    zone: zone?.toUpperCase(),
  };
}

/** Splits "1:00 – 2:30 PM" into "1:00 PM" and "2:30 PM". Returns undefined when `cell` is not a range of times. */
export function splitTimeRange(cell: string): [string, string] | undefined {
  const [startText = '', endText = '', ...rest] = cell
    .split(/ ?(?:[-–—]|\bto\b) ?/)
    .map(part => splitDateTime(part, 'time'))
    .map(({date, time}) => (date ? '' : time));
  const start = parseClockTime(startText);
  const end = parseClockTime(endText);
  if (!start || !end || rest.length > 0) {
    return undefined;
  }
  if (start.hasMeridiem || !end.hasMeridiem) {
    return [startText, endText];
  }
  const isAfternoon = start.minuteOfDay % 720 <= end.minuteOfDay % 720 === end.minuteOfDay >= 720;
  return [`${startText} ${isAfternoon ? 'PM' : 'AM'}`, endText];
}
