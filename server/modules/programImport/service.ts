import type {Program, Session} from '../../../domain/api/program';
import type {ImportOptions, ImportReport} from '../../../domain/api/programImport';
import {getDefaultTrackColor} from '../../../domain/program/trackColors';
import type {AppContext, Transaction} from '../../context';
import {runInTransaction} from '../../db/transaction';
import {getEventSummary} from '../events/queries';
import {listChangeRecipients, notifySessionChanges} from '../program/changeNotifications';
import {getProgram, replaceSessionSpeakers} from '../program/queries';
import {lockProgram} from '../program/service';
import {assertSessionCount} from '../program/sessions';
import {parseProgramFile} from './parseFile';
import {planImport, type ImportedSession, type ImportPlan} from './plan';
import {getExternalIds, insertNamedEntities, upsertSessions} from './queries';
import {limitWarnings, listPlanWarnings} from './warnings';

async function applyPlan(
  {db}: Transaction,
  {event, tracks}: Program,
  plan: ImportPlan,
  cancelledSessions: readonly ImportedSession[],
): Promise<void> {
  const sessions = plan.sessions
    .filter(
      ({previous, current, changedFields}) =>
        changedFields.length > 0 || previous?.externalId !== current.externalId,
    )
    .map(({current}) => current);
  const newTracks = plan.tracks.newEntities.map((track, index) => ({
    ...track,
    color: getDefaultTrackColor(tracks.length + index),
  }));
  await insertNamedEntities(db, 'rooms', event.id, plan.rooms.newEntities);
  await insertNamedEntities(db, 'tracks', event.id, newTracks);
  await insertNamedEntities(db, 'speakers', event.id, plan.speakers.newEntities);
  await upsertSessions(db, event.id, [...sessions, ...cancelledSessions]);
  await replaceSessionSpeakers(db, event.id, sessions);
}

function summarizeSession({title, startsAt}: Session) {
  return {title, startsAt};
}

/** Adds the file's sessions and updates those that the program already has, all or nothing. */
export async function importProgram(
  context: AppContext,
  eventId: string,
  bytes: Buffer,
  {dryRun, cancelMissing}: ImportOptions,
): Promise<ImportReport> {
  const file = parseProgramFile(bytes, await getEventSummary(context.db, eventId));
  return runInTransaction(context, async transaction => {
    await lockProgram(transaction, eventId);
    const program = await getProgram(transaction.db, eventId);
    const plan = planImport(program, await getExternalIds(transaction.db, eventId), file.sessions);
    const newSessions = plan.sessions.filter(({previous}) => !previous);
    const changedSessions = plan.sessions.filter(({changedFields}) => changedFields.length > 0);
    assertSessionCount(program.sessions.length + newSessions.length);

    const cancellations = cancelMissing
      ? plan.missingSessions.map(previous => ({previous, current: {...previous, isCancelled: true}}))
      : [];
    const edits = [
      ...changedSessions.flatMap(({previous, current}) => (previous ? {previous, current} : [])),
      ...cancellations,
    ];
    if (!dryRun) {
      await applyPlan(
        transaction,
        program,
        plan,
        cancellations.map(({current}) => current),
      );
      await notifySessionChanges(transaction, eventId, edits);
    }
    return {
      dryRun,
      format: file.format,
      sessionCount: plan.sessions.length,
      roomCount: plan.rooms.usedIds.size,
      trackCount: plan.tracks.usedIds.size,
      speakerCount: plan.speakers.usedIds.size,
      newCount: newSessions.length,
      changedCount: changedSessions.length,
      unchangedCount: plan.sessions.length - newSessions.length - changedSessions.length,
      missingCount: plan.missingSessions.length,
      notifiedUserCount: (await listChangeRecipients(transaction, edits)).flatMap(group => group.userIds)
        .length,
      newSessions: newSessions.map(({current}) => summarizeSession(current)),
      changedSessions: changedSessions.map(({current, changedFields}) => ({
        ...summarizeSession(current),
        changedFields,
      })),
      missingSessions: plan.missingSessions.map(summarizeSession),
      warnings: [
        ...limitWarnings(file.warnings, warning => warning),
        ...listPlanWarnings(plan, cancelMissing ? [] : plan.missingSessions, program.event),
      ],
    };
  });
}
