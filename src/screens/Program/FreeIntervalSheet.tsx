import {useMemo} from 'react';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {rankByTrackAffinity, type FreeInterval} from '../../../domain/schedule/timeline';
import {formatTime} from '../../../domain/time';
import {useProgramContext, useScheduledSessions} from './programContext';
import {SessionSheet} from './SessionSheet';

export function FreeIntervalSheet({
  interval,
  onClose,
}: {
  interval: FreeInterval<IndexedSession>;
  onClose(): void;
}) {
  const {index} = useProgramContext();
  const scheduledSessions = useScheduledSessions(index);
  const rows = useMemo(() => {
    const ranking = rankByTrackAffinity(interval.candidates, scheduledSessions);
    const preferredSessions = ranking.flatMap(({session, affinity}) => (affinity > 0 ? session : []));
    const otherSessions = ranking.slice(preferredSessions.length).map(({session}) => session);
    return preferredSessions.length > 0 && otherSessions.length > 0
      ? ['In your tracks', ...preferredSessions, 'Something different', ...otherSessions]
      : [...preferredSessions, ...otherSessions];
  }, [interval, scheduledSessions]);
  return (
    <SessionSheet
      title={`Free until ${formatTime(interval.endsAt, index.event.timezone)}`}
      rows={rows}
      onClose={onClose}
    />
  );
}
