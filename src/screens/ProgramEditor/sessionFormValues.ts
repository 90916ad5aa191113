import type {AbstractDetail} from '../../../domain/api/decisions';
import type {SessionInput} from '../../../domain/api/program';
import {suggestSessionStart} from '../../../domain/program/eventDays';
import {getDurationMs, type Interval} from '../../../domain/program/intervals';
import type {ProgramIndex} from '../../../domain/program/programIndex';
import {MINUTE_MS} from '../../../domain/time';
import type {ScreenParams} from '../../navigation/types';

const DEFAULT_DURATION_MS = 45 * MINUTE_MS;

export function buildInterval(startsAt: string, durationMs: number): Interval {
  return {
    startsAt,
    endsAt: new Date(
      Date.parse(startsAt) + (durationMs > 0 ? durationMs : DEFAULT_DURATION_MS),
    ).toISOString(),
  };
}

/** A duplicate starts when its source ends. */
export function buildSessionFormValues(
  program: ProgramIndex,
  {sessionId, sourceSessionId, dayKey, ...slot}: ScreenParams['SessionEditor'],
  abstract?: AbstractDetail,
): SessionInput {
  const source = program.sessionsById.get(sessionId ?? sourceSessionId ?? '');
  if (source) {
    const {title, description, roomId, trackId, speakerIds, startsAt, endsAt} = source;
    return {
      title,
      description,
      roomId,
      trackId,
      speakerIds,
      ...(sessionId ? {startsAt, endsAt} : buildInterval(endsAt, getDurationMs(source))),
    };
  }
  return {
    title: abstract?.title ?? '',
    description: abstract?.body ?? '',
    roomId: slot.roomId ?? null,
    trackId: null,
    speakerIds: [],
    ...buildInterval(slot.startsAt ?? suggestSessionStart(program, dayKey), DEFAULT_DURATION_MS),
  };
}
