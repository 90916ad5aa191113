import {normalizeSearchText} from '../../../../domain/text';

/** Normalized header names, the preferred one first. */
const HEADER_NAMES = {
  title: 'title name session talk event subject activity agendaitem item presentation topic summary',
  date: 'date startdate day',
  start:
    'starttime start starts startsat startdatetime startdateandtime timestart begin begins begintime from datetime dateandtime time times timeslot when',
  endDate: 'enddate',
  end: 'endtime end ends endsat enddatetime enddateandtime timeend finish finishtime stop to until',
  duration:
    'duration durationminutes durationmins durationmin durationinminutes length lengthminutes lengthmin minutes mins',
  durationHours: 'durationhours durationhrs durationh durationinhours lengthhours hours',
  timezone: 'timezone',
  room: 'room roomname location venue place hall stage where',
  track: 'track trackname tracks category stream theme strand',
  speakers:
    'speakers speaker speakernames speakername presenters presenter presentername facilitators facilitator panelists authors persons',
  description: 'description abstract details summary',
  id: 'id uid guid code',
  status: 'status',
};

export type ColumnName = keyof typeof HEADER_NAMES;
type ColumnIndexes = Partial<Record<ColumnName, number>>;

function normalizeHeader(cell: string): string {
  return normalizeSearchText(cell)
    .replace(/\((optional|required)\)|[^a-z]/g, '')
    .replace(/^(session|talk|proposal|presentation)(?=.)/, '');
}

/** Returns undefined unless `cells` is a header row: one with columns for the title and the start. */
export function findColumnIndexes(cells: readonly string[]): ColumnIndexes | undefined {
  const headers = cells.map(normalizeHeader);
  const indexes: ColumnIndexes = {};
  for (const [columnName, nameList] of Object.entries(HEADER_NAMES)) {
    const names = nameList.split(' ');
    indexes[columnName as ColumnName] = [...names, ...names.map(name => `event${name}`)]
      .map(name => headers.indexOf(name))
      .find(index => index >= 0 && !Object.values(indexes).includes(index));
  }
  return indexes.title !== undefined && (indexes.start ?? indexes.date) !== undefined ? indexes : undefined;
}
