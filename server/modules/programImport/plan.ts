import {randomUUID} from 'node:crypto';
import type {Program, Session} from '../../../domain/api/program';
import type {SessionField} from '../../../domain/api/programImport';
import {sortByStart} from '../../../domain/program/intervals';
import {getProgramDayKey} from '../../../domain/program/programIndex';
import {matchSessions} from './matching';
import type {ParsedSession} from './parsedProgram';

export interface NamedEntity {
  id: string;
  name: string;
}

export type ImportedSession = Session & {externalId: string | null};

interface PlannedSession {
  source: string;
  previous: ImportedSession | undefined;
  current: ImportedSession;
  changedFields: SessionField[];
}

/** Finds rooms, tracks or speakers by name, ignoring case, and collects those that an import has to create. */
class NameRegistry {
  readonly newEntities: NamedEntity[] = [];
  readonly usedIds = new Set<string>();
  readonly namesById: Map<string, string>;
  private readonly idsByName: Map<string, string>;

  constructor(entities: readonly NamedEntity[]) {
    this.namesById = new Map(entities.map(({id, name}) => [id, name]));
    this.idsByName = new Map(entities.map(({id, name}) => [name.toLowerCase(), id]));
  }

  /** `preferredIds` disambiguates speakers who share a name. */
  resolveName(name: string, preferredIds: readonly string[] = []): string {
    const id =
      preferredIds.find(preferredId => this.namesById.get(preferredId) === name) ??
      this.idsByName.get(name.toLowerCase()) ??
      randomUUID();
    if (!this.namesById.has(id)) {
      this.namesById.set(id, name);
      this.idsByName.set(name.toLowerCase(), id);
      this.newEntities.push({id, name});
    }
    this.usedIds.add(id);
    return id;
  }

  /** Null for an empty name, which clears the reference, and undefined for none, which keeps it. */
  resolveOptionalName(name: string | undefined): string | null | undefined {
    return name === '' ? null : name && this.resolveName(name);
  }
}

const FIELD_VALUES: Record<SessionField, (session: Session) => unknown> = {
  title: session => session.title,
  time: session => session.startsAt + session.endsAt,
  room: session => session.roomId,
  track: session => session.trackId,
  speakers: session => session.speakerIds.join(),
  description: session => session.description,
  status: session => session.isCancelled,
};

function listChangedFields(previous: Session, current: Session): SessionField[] {
  return (Object.keys(FIELD_VALUES) as SessionField[]).filter(
    field => FIELD_VALUES[field](previous) !== FIELD_VALUES[field](current),
  );
}

export type ImportPlan = ReturnType<typeof planImport>;

/** Computes what importing `parsedSessions` does to `program`, without changing anything. */
export function planImport(
  program: Program,
  externalIds: ReadonlyMap<string, string>,
  parsedSessions: readonly ParsedSession[],
) {
  const rooms = new NameRegistry(program.rooms);
  const tracks = new NameRegistry(program.tracks);
  const speakers = new NameRegistry(program.speakers);
  const getDayKey = ({startsAt}: {startsAt: string}) => getProgramDayKey(startsAt, program.event.timezone);
  const storedSessions = program.sessions.map(session => ({
    ...session,
    dayKey: getDayKey(session),
    externalId: externalIds.get(session.id) ?? null,
  }));
  const incomingSessions = sortByStart(
    parsedSessions.map(session => ({
      ...session,
      dayKey: getDayKey(session),
      roomId: rooms.resolveOptionalName(session.roomName),
      trackId: tracks.resolveOptionalName(session.trackName),
    })),
  );
  const matches = matchSessions(incomingSessions, storedSessions);

  const sessions = incomingSessions.map((incoming): PlannedSession => {
    const previous = matches.get(incoming);
    const {
      source,
      title,
      startsAt,
      endsAt,
      roomId = previous?.roomId ?? null,
      trackId = previous?.trackId ?? null,
      description = previous?.description ?? '',
      isCancelled = previous?.isCancelled ?? false,
    } = incoming;
    const current = {
      id: previous?.id ?? randomUUID(),
      eventId: program.event.id,
      externalId: incoming.externalId || (previous?.externalId ?? null),
      speakerIds: [
        ...new Set(
          incoming.speakerNames?.map(name => speakers.resolveName(name, previous?.speakerIds)) ??
            previous?.speakerIds,
        ),
      ],
      slidesUrl: previous?.slidesUrl ?? null,
      title,
      startsAt,
      endsAt,
      roomId,
      trackId,
      description,
      isCancelled,
    };
    return {source, previous, current, changedFields: previous ? listChangedFields(previous, current) : []};
  });
  const matchedSessions = new Set(matches.values());
  const missingSessions = storedSessions.filter(
    session => !matchedSessions.has(session) && !session.isCancelled,
  );
  return {rooms, tracks, speakers, sessions, missingSessions};
}
