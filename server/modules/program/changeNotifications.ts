import type {EventSummary} from '../../../domain/api/events';
import type {Session} from '../../../domain/api/program';
import {buildScheduleLinkPath, buildSessionLinkPath} from '../../../domain/program/linkPaths';
import {
  getSessionChangeKind,
  shouldNotifyOfChange,
  type SessionChangeKind,
} from '../../../domain/program/sessionChanges';
import {formatDateTime, formatDay, formatTime, formatZonedTime} from '../../../domain/time';
import type {AppContext, Transaction} from '../../context';
import {getEventSummary} from '../events/queries';
import {sendNotification} from '../notifications/service';
import {findProgramEntity, groupScheduleOwners, listSpeakerUserIds, type RecipientGroup} from './queries';

interface SessionEdit {
  previous: Session;
  current: Session;
}

const TITLE_PREFIXES: Record<SessionChangeKind, string> = {
  moved: 'Moved',
  cancelled: 'Cancelled',
  reinstated: 'Back on',
};

async function describeEdit(
  {db}: AppContext,
  {id: eventId, title, timezone}: EventSummary,
  {previous, current}: SessionEdit,
) {
  const room = current.roomId ? await findProgramEntity(db, 'rooms', current.roomId) : undefined;
  const timeRange = `${formatTime(current.startsAt, timezone)} – ${formatZonedTime(current.endsAt, timezone)}`;
  return {
    title: `${TITLE_PREFIXES[getSessionChangeKind(previous, current) ?? 'moved']}: ${current.title}`,
    body: current.isCancelled
      ? `This session of ${title}, planned for ${formatDateTime(previous.startsAt, timezone)}, won’t take place.`
      : `Now ${formatDay(current.startsAt, timezone)}, ${timeRange}${room ? `, in ${room.name}` : ''}.`,
    linkPath: buildSessionLinkPath(eventId, current.id),
  };
}

function listNotifiableSessionIds({clock}: AppContext, edits: readonly SessionEdit[]): string[] {
  const now = clock.getCurrentTime().toISOString();
  return edits
    .filter(({previous, current}) => shouldNotifyOfChange(previous, current, now))
    .map(({current}) => current.id);
}

/** The users who have a session of `edits` in their schedule and are notified of its change. */
export async function listChangeRecipients(
  context: AppContext,
  edits: readonly SessionEdit[],
): Promise<RecipientGroup[]> {
  const sessionIds = listNotifiableSessionIds(context, edits);
  return sessionIds.length > 0 ? groupScheduleOwners(context.db, sessionIds) : [];
}

async function notifySpeakers(
  transaction: Transaction,
  event: EventSummary,
  edits: readonly SessionEdit[],
): Promise<void> {
  const userIds = await listSpeakerUserIds(transaction.db, listNotifiableSessionIds(transaction, edits));
  if (userIds.length > 0) {
    await sendNotification(transaction, {
      userIds,
      eventId: event.id,
      kind: 'session',
      title: `Your talk at ${event.title} has changed`,
      body: 'The organizers changed the time, room or status of a session where you speak. See it under Profile › My talks.',
      linkPath: 'talks',
      includeEmail: true,
    });
  }
}

/** Sends each affected user one notification, however many of their sessions `edits` changes. */
export async function notifySessionChanges(
  transaction: Transaction,
  eventId: string,
  edits: readonly SessionEdit[],
): Promise<void> {
  const event = await getEventSummary(transaction.db, eventId);
  await notifySpeakers(transaction, event, edits);
  for (const {userIds, sessionCount, sessionId} of await listChangeRecipients(transaction, edits)) {
    const edit = edits.find(({current}) => current.id === sessionId);
    const content = edit
      ? await describeEdit(transaction, event, edit)
      : {
          title: `${sessionCount} sessions in your schedule changed`,
          body: `The program of ${event.title} was updated. See what changed in My Schedule.`,
          linkPath: buildScheduleLinkPath(eventId),
        };
    await sendNotification(transaction, {...content, userIds, eventId, kind: 'session'});
  }
}
