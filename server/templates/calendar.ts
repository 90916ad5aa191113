import {ICalAlarmType, ICalCalendar, ICalEventStatus} from 'ical-generator';

const SUBSCRIPTION_REFRESH_SECONDS = 900;

export interface CalendarEntry {
  /** Stable across exports, so that a second import updates the entry instead of adding another. */
  id: string;
  title: string;
  startsAt: string;
  endsAt: string;
  location?: string;
  description?: string;
  url?: string;
  /** Increases with every change to the entry. */
  sequence?: number;
  isCancelled?: boolean;
  /** Lead time of an alarm; none when absent. */
  reminderMinutes?: number | null;
}

/** Renders an iCalendar file. Times are in UTC, which every calendar app converts to its own zone. */
export function renderCalendar(
  entries: readonly CalendarEntry[],
  now: Date,
  subscriptionName?: string,
): string {
  const calendar = new ICalCalendar({
    prodId: {company: 'Turnout', product: 'Turnout', language: 'EN'},
    ...(subscriptionName && {name: subscriptionName, ttl: SUBSCRIPTION_REFRESH_SECONDS}),
    events: entries.map(entry => ({
      id: `${entry.id}@turnout`,
      stamp: now,
      start: new Date(entry.startsAt),
      end: new Date(entry.endsAt),
      summary: entry.title,
      location: entry.location || null,
      description: entry.description || null,
      url: entry.url,
      sequence: entry.sequence,
      status: entry.isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      alarms: entry.reminderMinutes
        ? [{type: ICalAlarmType.display, trigger: entry.reminderMinutes * 60}]
        : [],
    })),
  });
  return `${calendar.toString()}\r\n`;
}
