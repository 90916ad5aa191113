import moment from 'moment-timezone';

const NUMBER = String.raw`\d{1,4}(?:\.\d+)?`;
const UNITS_PATTERN = new RegExp(
  `^(?:(${NUMBER})(?:h|hrs?|hours?))?(?:(\\d{1,5})(?:\\.0+)?(?:m|mins?|minutes?)?)?\\.?$`,
);

/** Reads "45", "0:45", "1 h 30 min", "1.5 hours" or "PT45M". A bare number counts `defaultUnit`s. */
export function parseDurationMinutes(
  cell: string,
  defaultUnit: 'minute' | 'hour' = 'minute',
): number | undefined {
  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(',', '.')
    .replace(/^[\d.]+$/, `$&${defaultUnit}`);
  if (/^(\d{1,3}:[0-5]\d(:[0-5]\d)?|pt(\d{1,5}[hms]){1,3})$/.test(text)) {
    return moment.duration(text.toUpperCase()).asMinutes();
  }
  const [, hours, minutes] = UNITS_PATTERN.exec(text) ?? [];
  return (hours ?? minutes) ? Math.round(Number(hours ?? 0) * 60 + Number(minutes ?? 0)) : undefined;
}
