import type {
  ManagedSpeaker,
  Room,
  RoomInput,
  SpeakerInput,
  Track,
  TrackInput,
} from '../../../domain/api/program';
import {getDefaultTrackColor} from '../../../domain/program/trackColors';
import type {AppContext, Transaction} from '../../context';
import {mapConstraintErrors} from '../../db/query';
import {acquireAdvisoryLock, runInTransaction} from '../../db/transaction';
import {requireFound, ValidationError} from '../../http/errors';
import {createEntityOnce, type IdempotencyKey} from '../../http/idempotency';
import {assertStoredImages} from '../files/service';
import {
  countProgramRows,
  deleteProgramRow,
  findProgramEntity,
  findSpeakerOfUser,
  insertProgramRow,
  updateProgramRow,
  type ProgramEntities,
  type ProgramTable,
} from './queries';

type ResourceTable = Exclude<ProgramTable, 'sessions'>;

const CONSTRAINT_ERRORS = {
  rooms_name: () => new ValidationError({name: 'There is already a room with that name.'}),
  rooms_pin: () => new ValidationError({mapX: 'Place the pin on the map again.'}),
  tracks_name: () => new ValidationError({name: 'There is already a track with that name.'}),
  speakers_email: () => new ValidationError({email: 'Another speaker has that email address.'}),
};

/** Serializes the writers of one event's program until the transaction ends. */
export function lockProgram(transaction: Transaction, eventId: string): Promise<void> {
  return acquireAdvisoryLock(transaction, `program ${eventId}`);
}

export async function getProgramEntity<Table extends ProgramTable>(
  {db}: AppContext,
  table: Table,
  id: string,
): Promise<ProgramEntities[Table]> {
  return requireFound(await findProgramEntity(db, table, id));
}

/** Runs `work` in a transaction that holds the program's lock, with the entity as it is under that lock. */
export function editProgramEntity<Table extends ProgramTable, Result>(
  context: AppContext,
  table: Table,
  id: string,
  work: (transaction: Transaction, entity: ProgramEntities[Table]) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async transaction => {
    await lockProgram(transaction, (await getProgramEntity(transaction, table, id)).eventId);
    return work(transaction, await getProgramEntity(transaction, table, id));
  });
}

async function createResource<Table extends ResourceTable>(
  context: AppContext,
  table: Table,
  eventId: string,
  fields: object,
  idempotencyKey: IdempotencyKey | null,
): Promise<ProgramEntities[Table]> {
  const entityId = await createEntityOnce(context, idempotencyKey, async (transaction, id) => {
    await lockProgram(transaction, eventId);
    await mapConstraintErrors(
      insertProgramRow(transaction.db, table, {...fields, id, eventId}),
      CONSTRAINT_ERRORS,
    );
  });
  return getProgramEntity(context, table, entityId);
}

export function updateResource<Table extends ResourceTable>(
  context: AppContext,
  table: Table,
  id: string,
  changes: object,
): Promise<ProgramEntities[Table]> {
  return editProgramEntity(context, table, id, async transaction => {
    await mapConstraintErrors(updateProgramRow(transaction.db, table, id, changes), CONSTRAINT_ERRORS);
    return getProgramEntity(transaction, table, id);
  });
}

export function deleteResource(context: AppContext, table: ResourceTable, id: string): Promise<void> {
  return editProgramEntity(context, table, id, ({db}) => deleteProgramRow(db, table, id));
}

export function createRoom(
  context: AppContext,
  eventId: string,
  input: RoomInput,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<Room> {
  return createResource(context, 'rooms', eventId, input, idempotencyKey);
}

export async function createTrack(
  context: AppContext,
  eventId: string,
  input: TrackInput,
  idempotencyKey: IdempotencyKey | null = null,
): Promise<Track> {
  const color = input.color ?? getDefaultTrackColor(await countProgramRows(context.db, 'tracks', eventId));
  return createResource(context, 'tracks', eventId, {...input, color}, idempotencyKey);
}

/** Joins the caller's transaction when `context` is one. */
export async function createSpeaker(
  context: AppContext,
  eventId: string,
  input: SpeakerInput & {userId?: string},
  idempotencyKey: IdempotencyKey | null = null,
): Promise<ManagedSpeaker> {
  await assertStoredImages(context, {photoFileId: input.photoFileId});
  return createResource(context, 'speakers', eventId, input, idempotencyKey);
}

/** A new `email` unlinks the account of the previous address, unless `changes` names the `userId`. */
export async function updateSpeaker(
  context: AppContext,
  speakerId: string,
  changes: Partial<SpeakerInput> & {userId?: string},
): Promise<ManagedSpeaker> {
  await assertStoredImages(context, {photoFileId: changes.photoFileId});
  return editProgramEntity(context, 'speakers', speakerId, (transaction, speaker) => {
    const hasNewEmail = changes.email !== undefined && changes.email !== speaker.email;
    return updateResource(transaction, 'speakers', speakerId, {
      ...(hasNewEmail && {userId: null}),
      ...changes,
    });
  });
}

/** Returns the event's speaker for `user`, linking one that has their address or creating one. */
export async function ensureUserSpeaker(
  transaction: Transaction,
  eventId: string,
  {id: userId, name, email}: {id: string; name: string; email: string | null},
): Promise<ManagedSpeaker> {
  await lockProgram(transaction, eventId);
  const speaker = await findSpeakerOfUser(transaction.db, eventId, userId, email);
  return speaker
    ? updateSpeaker(transaction, speaker.id, {userId})
    : createSpeaker(transaction, eventId, {userId, name, email});
}
