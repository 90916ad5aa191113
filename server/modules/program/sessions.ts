import {getFileId} from '../../../domain/api/files';
import {
  MAX_SESSIONS_PER_EVENT,
  type Session,
  type SessionInput,
  type SessionUpdate,
} from '../../../domain/api/program';
import type {Interval} from '../../../domain/program/intervals';
import {formatCount} from '../../../domain/text';
import type {AppContext} from '../../context';
import {mapConstraintErrors} from '../../db/query';
import {TooLargeError, ValidationError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {enqueueJob} from '../../jobs/job';
import {deleteFileJob} from '../files/service';
import {notifySessionChanges} from './changeNotifications';
import {
  countProgramRows,
  deleteProgramRow,
  insertProgramRow,
  replaceSessionSpeakers,
  updateSessionRow,
} from './queries';
import {editProgramEntity, getProgramEntity, lockProgram} from './service';

const CONSTRAINT_ERRORS = {
  sessions_room: () => new ValidationError({roomId: 'Choose one of this event’s rooms.'}),
  sessions_track: () => new ValidationError({trackId: 'Choose one of this event’s tracks.'}),
  session_speakers_speaker: () => new ValidationError({speakerIds: 'Choose from this event’s speakers.'}),
};

function assertPositiveDuration({startsAt, endsAt}: Interval): void {
  if (endsAt <= startsAt) {
    throw new ValidationError({endsAt: 'The end must be after the start.'});
  }
}

export function assertSessionCount(sessionCount: number): void {
  if (sessionCount > MAX_SESSIONS_PER_EVENT) {
    throw new TooLargeError(`A program can have at most ${formatCount(MAX_SESSIONS_PER_EVENT, 'session')}.`);
  }
}

/** Joins the caller's transaction when `context` is one. */
export async function createSession(
  context: AppContext,
  eventId: string,
  {speakerIds = [], ...fields}: SessionInput,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<Session> {
  assertPositiveDuration(fields);
  const creation = createEntityOnce(context, idempotencyKey, async (transaction, id) => {
    const {db} = transaction;
    await lockProgram(transaction, eventId);
    assertSessionCount((await countProgramRows(db, 'sessions', eventId)) + 1);
    await insertProgramRow(db, 'sessions', {...fields, id, eventId});
    await replaceSessionSpeakers(db, eventId, [{id, speakerIds}]);
  });
  return getProgramEntity(context, 'sessions', await mapConstraintErrors(creation, CONSTRAINT_ERRORS));
}

export function updateSession(
  context: AppContext,
  sessionId: string,
  {speakerIds, ...changes}: SessionUpdate & {slidesFileId?: string | null},
): Promise<Session> {
  const update = editProgramEntity(context, 'sessions', sessionId, async (transaction, previous) => {
    const {startsAt = previous.startsAt, endsAt = previous.endsAt} = changes;
    if (startsAt !== previous.startsAt || endsAt !== previous.endsAt) {
      assertPositiveDuration({startsAt, endsAt});
    }
    await updateSessionRow(transaction.db, sessionId, changes);
    if (speakerIds) {
      await replaceSessionSpeakers(transaction.db, previous.eventId, [{id: sessionId, speakerIds}]);
    }
    const current = await getProgramEntity(transaction, 'sessions', sessionId);
    await notifySessionChanges(transaction, current.eventId, [{previous, current}]);
    return current;
  });
  return mapConstraintErrors(update, CONSTRAINT_ERRORS);
}

export function deleteSession(context: AppContext, sessionId: string): Promise<void> {
  return editProgramEntity(context, 'sessions', sessionId, async (transaction, previous) => {
    await notifySessionChanges(transaction, previous.eventId, [
      {previous, current: {...previous, isCancelled: true}},
    ]);
    await deleteProgramRow(transaction.db, 'sessions', sessionId);
    const slidesFileId = getFileId(previous.slidesUrl);
    if (slidesFileId) {
      await enqueueJob(transaction.db, deleteFileJob, {id: slidesFileId});
    }
  });
}
