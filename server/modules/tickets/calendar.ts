import {buildEventUrl} from '../../../domain/codes';
import type {AppContext} from '../../context';
import {renderCalendar} from '../../templates/calendar';
import {buildPersonalJoinUrl} from '../events/joinLinks';
import {getVisibleEvent} from '../events/service';

/** Holds no ticket code or token, since calendars are often shared. */
export async function renderEventCalendar(
  context: AppContext,
  eventId: string,
  viewerId: string,
): Promise<string> {
  const event = await getVisibleEvent(context, eventId, viewerId);
  const url = buildEventUrl(context.config.publicUrl, event.code);
  const paragraphs = [
    event.joinUrl && `Join online: ${buildPersonalJoinUrl(context.config, eventId, viewerId)}`,
    event.description,
    `Hosted by ${event.organizationName}\n${url}`,
  ];
  const entry = {
    ...event,
    url,
    location: [event.venue, event.address].filter(Boolean).join(', '),
    description: paragraphs.filter(Boolean).join('\n\n'),
    sequence: event.version,
    isCancelled: event.status === 'cancelled',
    reminderMinutes: 60,
  };
  return renderCalendar([entry], context.clock.getCurrentTime());
}
