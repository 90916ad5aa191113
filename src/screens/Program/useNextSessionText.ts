import {getProgramDayKey} from '../../../domain/program/programIndex';
import {describeForeignZone} from '../../../domain/program/sessionText';
import {findNextSession} from '../../../domain/schedule/timeline';
import {joinDetails} from '../../../domain/text';
import {formatZonedTime} from '../../../domain/time';
import {getProgramIndex, selectStoredProgram} from '../../api/program';
import {useCurrentInstant} from '../../hooks/useCurrentTime';
import {useAppSelector} from '../../store/hooks';
import {selectScheduledEventIds, selectScheduledSessions} from '../../store/scheduleSlice';

/** The title, time and room of the next session in the user's schedule for the event, if there is one. */
export function useNextSessionText(eventId: string): string | undefined {
  const now = useCurrentInstant();
  const index = useAppSelector(state => {
    const program = selectScheduledEventIds(state).includes(eventId) && selectStoredProgram(state, eventId);
    return program && program.event.status !== 'cancelled' ? getProgramIndex(program) : undefined;
  });
  const session = useAppSelector(
    state => index && findNextSession(selectScheduledSessions(state, index), now),
  );
  if (!index || !session) {
    return undefined;
  }
  const {timezone} = index.event;
  const details = joinDetails(
    session.dayKey !== getProgramDayKey(now, timezone) && session.dayText,
    describeForeignZone(index) ? formatZonedTime(session.startsAt, timezone) : session.startText,
    session.room?.name,
  );
  return `Next: ${session.title}\n${details}`;
}
