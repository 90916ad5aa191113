import {hasOverlap} from '../../../domain/program/intervals';
import type {IndexedSession} from '../../../domain/program/programIndex';
import {describeOverlap, formatTimeAndRoom} from '../../../domain/program/sessionText';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {showErrorToast} from '../../components/toast';
import {useAppDispatch} from '../../store/hooks';
import {acceptConflicts} from '../../store/scheduleThunks';
import {useProgramContext} from './programContext';

export function ConflictSheet({sessions, onClose}: {sessions: readonly IndexedSession[]; onClose(): void}) {
  const dispatch = useAppDispatch();
  const {removeFromSchedule} = useProgramContext();
  const keepSession = (keptSession: IndexedSession) => {
    onClose();
    removeFromSchedule(
      sessions.filter(session => session !== keptSession && hasOverlap(session, keptSession)),
    );
  };
  const keepAllSessions = () => {
    onClose();
    dispatch(acceptConflicts(sessions)).catch(showErrorToast);
  };
  const quantifier = sessions.length === 2 ? 'both' : 'all';
  return (
    <Sheet
      title={describeOverlap(sessions)}
      onClose={onClose}
      footer={<Button label={`Keep ${quantifier}`} onPress={keepAllSessions} />}>
      <AppText color="textMuted">Choose one now, or keep {quantifier} and decide later.</AppText>
      {sessions.map(session => (
        <Card key={session.id}>
          <Column role="group" aria-label={session.title}>
            <ListRow title={session.title} subtitle={formatTimeAndRoom(session)} />
            <Button
              isCompact
              variant="secondary"
              label="Keep this one"
              onPress={() => keepSession(session)}
            />
          </Column>
        </Card>
      ))}
    </Sheet>
  );
}
